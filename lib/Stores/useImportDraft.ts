import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {createStore} from 'zustand/vanilla';
import type {ImportDraft} from '../../types/import';
import type {PostContent} from '../../types/postSource';
import {createCompleteDraft} from '../Services/Import/parseImport';

/** A draft can hold 250,000 posts, which is too much for route parameters. */
const handoverStore = createStore<{draft: ImportDraft | null}>(() => ({
  draft: null,
}));

interface ImportDraftActions {
  /** Opens ImportPreview. */
  previewDraft(draft: ImportDraft): void;
  /** Opens ImportPreview for posts that need no fetch. `contents` is not empty. */
  previewCompletePosts(
    contents: readonly PostContent[],
    sourceName: string,
  ): void;
}

export const useImportDraft = (): ImportDraftActions => {
  const navigation = useNavigation();
  const previewDraft = (draft: ImportDraft): void => {
    handoverStore.setState({draft});
    navigation.navigate('ImportPreview');
  };
  return {
    previewDraft,
    previewCompletePosts: (contents, sourceName) =>
      previewDraft(createCompleteDraft(contents, sourceName)),
  };
};

/** Takes over the draft, whose memory is then released when the calling screen closes. */
export const usePreviewedDraft = (): ImportDraft => {
  const [draft] = useState(() => handoverStore.getState().draft);
  useEffect(() => handoverStore.setState({draft: null}), []);
  if (!draft) {
    throw new Error('ImportPreview was opened without previewDraft');
  }
  return draft;
};
