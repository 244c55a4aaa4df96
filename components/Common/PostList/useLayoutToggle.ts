import {updateSettings} from '../../../lib/Services/settings';
import {useAction} from '../../../lib/Stores/useAction';
import {useSetting} from '../../../lib/Stores/useSetting';
import {useVault} from '../../../lib/Stores/vaultContext';

export const useLayoutToggle = (): {isGrid: boolean; toggleLayout(): void} => {
  const vault = useVault();
  const isGrid = useSetting('vaultLayout') === 'grid';
  const {run} = useAction(() =>
    updateSettings(vault, {vaultLayout: isGrid ? 'list' : 'grid'}),
  );
  return {isGrid, toggleLayout: run};
};
