import {faBookmark} from '@fortawesome/free-solid-svg-icons/faBookmark';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {formatCount} from '../../../lib/Helpers/formatting';
import {createBookmarkCapture} from '../../../lib/Services/XSession/bookmarkCapture';
import {loadXSession} from '../../../lib/Services/XSession/xSession';
import type {Vault} from '../../../lib/Services/Vault/vault';
import {useImportDraft} from '../../../lib/Stores/useImportDraft';
import {useSetting} from '../../../lib/Stores/useSetting';
import {ignoreChanges, useVaultQuery} from '../../../lib/Stores/useVaultQuery';
import {useVault} from '../../../lib/Stores/vaultContext';
import type {WebViewProps} from '../../../types/views';
import {AppText} from '../../Common/AppText';
import {Banner} from '../../Common/Banner';
import {Button} from '../../Common/Button';
import {EmptyState} from '../../Common/EmptyState';
import {ErrorState} from '../../Common/ErrorState';
import {Screen} from '../../Common/Screen';
import {XWebPage} from '../../Common/XWebPage';
import {LeaveConfirmation} from '../../Modals/LeaveConfirmation';

const TITLE = 'X bookmarks';

const prepareWebView = async (vault: Vault): Promise<boolean> =>
  (await loadXSession(vault)) !== null;

export const BookmarkCaptureScreen = (): ReactElement => {
  const vault = useVault();
  const navigation = useNavigation();
  const isConnected = useSetting('xConnected');
  const {previewCompletePosts} = useImportDraft();
  // It outlives an expired session, so the posts collected until then can still be imported.
  const [capture] = useState(() => createBookmarkCapture(vault));
  const {postCount, mayHaveMissedPosts} = useStore(capture.store);

  const footer = (
    <>
      {mayHaveMissedPosts && (
        <Banner
          tint="warning"
          title="The newest may be missing"
          message="Go to X's home page above, then open Bookmarks again from its menu."
        />
      )}
      {isConnected && postCount > 0 && (
        <AppText variant="secondary" tone="muted" isCentered>
          Scroll down to collect more.
        </AppText>
      )}
      <Button
        label={
          postCount > 0
            ? `Continue with ${formatCount(postCount, 'post')}`
            : 'No posts collected yet'
        }
        isDisabled={postCount === 0}
        onPress={() => previewCompletePosts(capture.listPosts(), TITLE)}
      />
    </>
  );

  return (
    <Screen
      title={TITLE}
      isScrollable={!isConnected}
      footer={(isConnected || postCount > 0) && footer}>
      {isConnected ? (
        <BookmarksPage webViewProps={capture.webViewProps} />
      ) : (
        <EmptyState
          icon={faBookmark}
          title="Connect X first"
          message="X's data export has no bookmarks. Sign in, scroll through yours, and Nuthatch collects them."
          action={{
            label: 'Connect X',
            onPress: () => navigation.navigate('ConnectX'),
          }}
        />
      )}
      {postCount > 0 && (
        <LeaveConfirmation
          title={`Discard ${formatCount(postCount, 'collected post')}?`}
          message="Nothing has been imported yet."
          confirmLabel="Discard"
        />
      )}
    </Screen>
  );
};

interface BookmarksPageProps {
  webViewProps: WebViewProps;
}

const BookmarksPage = ({
  webViewProps,
}: BookmarksPageProps): ReactElement | null => {
  const {
    data: isPrepared,
    hasFailed,
    reload,
  } = useVaultQuery(prepareWebView, ignoreChanges);
  if (hasFailed) {
    return (
      <ErrorState
        title="Couldn't read your sign-in"
        message="Try again, or disconnect X and sign in again."
        onRetry={reload}
      />
    );
  }
  return isPrepared ? <XWebPage {...webViewProps} /> : null;
};
