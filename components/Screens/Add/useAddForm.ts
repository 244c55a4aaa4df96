import {useMemo, useState} from 'react';
import {
  findStatusLinks,
  MAX_LINK_TEXT_LENGTH,
  type StatusLink,
} from '../../../lib/Helpers/statusLinks';
import {reportFailure} from '../../../lib/Helpers/reportFailure';
import {savePost, type SaveResult} from '../../../lib/Services/Posts/savePost';
import {useAction} from '../../../lib/Stores/useAction';
import {useSetting} from '../../../lib/Stores/useSetting';
import {useVault} from '../../../lib/Stores/vaultContext';

export interface AddForm {
  text: string;
  links: StatusLink[];
  errorMessage: string | null;
  shouldArchive: boolean;
  isSaving: boolean;
  changeText(text: string): void;
  setShouldArchive(shouldArchive: boolean): void;
  paste(): void;
  save(text: string): void;
}

export const useAddForm = (onSaved: (result: SaveResult) => void): AddForm => {
  const vault = useVault();
  const autoArchive = useSetting('autoArchive');
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Null follows the Auto-archive setting. A choice applies to one post.
  const [archiveChoice, setShouldArchive] = useState<boolean | null>(null);
  const shouldArchive = archiveChoice ?? autoArchive;
  const links = useMemo(
    () => (text.length > MAX_LINK_TEXT_LENGTH ? [] : findStatusLinks(text)),
    [text],
  );

  const changeText = (newText: string): void => {
    setText(newText);
    setErrorMessage(null);
  };

  const paste = useAction(async () => {
    const copiedText = (await vault.clipboard.readText()).trim();
    if (copiedText) {
      changeText(copiedText);
    } else {
      setErrorMessage('Nothing to paste. Copy a post link first.');
    }
  }, "Couldn't read the clipboard. Paste into the field instead.");

  const save = useAction(async (linkText: string) => {
    try {
      const result = await savePost(vault, linkText, {shouldArchive});
      // Saving the copied link leaves other text in the field.
      changeText(linkText === text ? '' : text);
      setShouldArchive(null);
      onSaved(result);
    } catch (error) {
      setErrorMessage(
        reportFailure(
          vault,
          error,
          "Couldn't save this link. Check that the phone has free space, then try again.",
        ),
      );
    }
  });

  return {
    text,
    links,
    errorMessage,
    shouldArchive,
    isSaving: save.isBusy,
    changeText,
    setShouldArchive,
    paste: paste.run,
    save: save.run,
  };
};
