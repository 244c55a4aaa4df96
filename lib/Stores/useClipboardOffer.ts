import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {StatusLink} from '../Helpers/statusLinks';
import {dismissCopiedLink, watchCopiedLink} from '../Services/clipboardOffer';
import {useSetting} from './useSetting';
import {useVault} from './vaultContext';

interface ClipboardOffer {
  link: StatusLink;
  dismiss(): void;
}

/** Reads the clipboard only while the calling screen is focused and clipboard detection is on. */
export const useClipboardOffer = (): ClipboardOffer | null => {
  const vault = useVault();
  const isFocused = useIsFocused();
  const isDetectionOn = useSetting('clipboardDetect');
  const [link, setLink] = useState<StatusLink | null>(null);

  useEffect(() => {
    if (isFocused && isDetectionOn) {
      const stopWatching = watchCopiedLink(vault, setLink);
      return () => {
        stopWatching();
        setLink(null);
      };
    }
  }, [vault, isFocused, isDetectionOn]);

  return (
    link && {
      link,
      dismiss: () => {
        setLink(null);
        dismissCopiedLink(vault, link).catch(vault.logError);
      },
    }
  );
};
