import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faCloudArrowDown} from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import {faScissors} from '@fortawesome/free-solid-svg-icons/faScissors';
import {faWifi} from '@fortawesome/free-solid-svg-icons/faWifi';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatCount, formatNumber} from '../../../lib/Helpers/formatting';
import {getPostAdvice} from '../../../lib/Helpers/postAdvice';
import {archivePosts} from '../../../lib/Services/Posts/archivePosts';
import {useAction} from '../../../lib/Stores/useAction';
import {
  useDownloadProgress,
  useDownloadWait,
  useNetworkType,
} from '../../../lib/Stores/useDownloadStatus';
import {usePostStatus} from '../../../lib/Stores/usePostStatus';
import {useSetting} from '../../../lib/Stores/useSetting';
import {useVault} from '../../../lib/Stores/vaultContext';
import {SPACING} from '../../../styles/metrics';
import type {Post} from '../../../types/post';
import {AppText} from '../../Common/AppText';
import {Banner} from '../../Common/Banner';
import {Button} from '../../Common/Button';
import {POST_STATE_APPEARANCES} from '../../Common/PostStateChip';
import {ProgressBar} from '../../Common/ProgressBar';
import {usePostRemedies} from './usePostRemedies';

interface PanelProps {
  post: Post;
}

/** What keeps the post from being archived, with the next step. Nothing for an archived post. */
export const PostStatusPanel = ({post}: PanelProps): ReactElement | null => {
  const {cause, isWaiting} = usePostStatus(post);
  if (cause !== null) {
    return isWaiting ? (
      <WaitNotice post={post} cause={cause} />
    ) : (
      <ProblemNotice post={post} cause={cause} />
    );
  }
  if (post.state === 'archived') {
    return null;
  }
  return post.isArchiveRequested ? (
    <ArchiveProgress post={post} />
  ) : (
    <ArchiveButton post={post} />
  );
};

interface NoticeProps extends PanelProps {
  cause: string;
}

const WaitNotice = ({post, cause}: NoticeProps): ReactElement => {
  const downloadWait = useDownloadWait(post);
  const {openStorage} = usePostRemedies(post);
  return (
    <Banner
      icon={downloadWait === 'wifi' ? faWifi : faClock}
      title={cause}
      action={downloadWait === 'storage' ? openStorage : undefined}
    />
  );
};

const ProblemNotice = ({post, cause}: NoticeProps): ReactElement => {
  const buttons = usePostRemedies(post);
  const {message, remedies} = getPostAdvice(post, {
    isOnline: useNetworkType() !== 'none',
    isConnectedToX: useSetting('xConnected'),
  });
  return (
    <>
      <Banner
        tint={POST_STATE_APPEARANCES[post.state].tint}
        title={cause}
        message={message}
      />
      {remedies.length > 0 && (
        <View style={styles.buttons}>
          {remedies.map((remedy, index) => (
            <Button
              key={remedy}
              {...buttons[remedy]}
              variant={index === 0 ? 'primary' : 'secondary'}
              isCompact
              style={styles.button}
            />
          ))}
        </View>
      )}
    </>
  );
};

const ArchiveProgress = ({post}: PanelProps): ReactElement => {
  const doneCount = post.media.filter(item => item.status === 'done').length;
  const fraction = useDownloadProgress(post);
  return (
    <View style={styles.progress}>
      <ProgressBar fraction={fraction} label="Download progress" />
      <AppText variant="secondary" tone="muted">
        {fraction === null
          ? 'Waiting for its turn to download'
          : `${formatNumber(doneCount)} of ${formatCount(post.media.length, 'file')} downloaded`}
      </AppText>
    </View>
  );
};

const ArchiveButton = ({post}: PanelProps): ReactElement => {
  const vault = useVault();
  const archive = useAction(
    () => archivePosts(vault, [post.id]),
    "Couldn't start the download. Try again.",
  );
  return (
    <Button
      label="Archive media"
      icon={faCloudArrowDown}
      isBusy={archive.isBusy}
      onPress={archive.run}
    />
  );
};

export const TruncationNotice = ({post}: PanelProps): ReactElement => {
  const {retry} = usePostRemedies(post);
  return (
    <Banner
      tint="neutral"
      icon={faScissors}
      message={
        post.isFetchQueued
          ? 'X sent only the start of this post. Asking for the rest…'
          : 'X sent only the start of this post.'
      }
      action={
        post.isFetchQueued ? undefined : {...retry, label: 'Get full text'}
      }
    />
  );
};

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1},
  progress: {gap: 6},
});
