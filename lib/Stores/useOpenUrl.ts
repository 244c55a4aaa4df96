import {useAction} from './useAction';
import {useVault} from './vaultContext';

/** Returns a stable function that hands a URL to the system and shows a toast when that fails. */
export const useOpenUrl = (): ((url: string) => void) => {
  const {links} = useVault();
  return useAction(
    (url: string) => links.openUrl(url),
    "Couldn't open this link. Check that this phone has a browser.",
  ).run;
};
