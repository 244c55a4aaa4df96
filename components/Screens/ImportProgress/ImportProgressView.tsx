import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faPause} from '@fortawesome/free-solid-svg-icons/faPause';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {formatTimeRemaining} from '../../../lib/Helpers/formatting';
import {
  describeImportCounts,
  getImportTitle,
  type ImportProgress,
} from '../../../lib/Helpers/importStatus';
import {setImportPaused} from '../../../lib/Services/Import/importProgress';
import {acquireKeepAwake} from '../../../lib/Stores/keepAwake';
import {useAction} from '../../../lib/Stores/useAction';
import {useVault} from '../../../lib/Stores/vaultContext';
import {AppText} from '../../Common/AppText';
import {Button} from '../../Common/Button';
import {CountTiles} from '../../Common/CountTiles';
import {ProgressPanel} from '../../Common/ProgressPanel';
import {StatusHeading} from '../../Common/StatusHeading';
import {useAnnouncement} from '../../Common/useAnnouncement';
import {FailureNotice, RetryNotice, WaitNotice} from './ImportNotices';

interface ImportProgressViewProps {
  progress: ImportProgress;
}

export const ImportProgressView = ({
  progress,
}: ImportProgressViewProps): ReactElement => {
  const vault = useVault();
  const {phase, wait, totalCount, remainingCount, retryingCount, failedCount} =
    progress;
  const unloadedCount = failedCount + retryingCount;
  const isWorking = phase === 'fetching' || phase === 'downloading';
  useFocusEffect(
    useCallback(
      () => (isWorking ? acquireKeepAwake(vault) : undefined),
      [isWorking, vault],
    ),
  );
  useAnnouncement(getImportTitle(progress));

  return (
    <>
      {phase === 'finished' ? (
        <StatusHeading
          icon={faCircleCheck}
          tint="success"
          title={getImportTitle(progress)}
          message={`${describeImportCounts(progress)} in your vault`}
        />
      ) : (
        <RunningCard progress={progress} />
      )}
      {wait && <WaitNotice wait={wait} />}
      <CountTiles
        tiles={[
          {
            label: 'Loaded',
            count: totalCount - remainingCount - unloadedCount,
            tone: 'success',
          },
          {label: 'Failed', count: unloadedCount, tone: 'warning'},
          ...(phase === 'finished'
            ? []
            : [{label: 'Media left', count: progress.downloadCount}]),
        ]}
      />
      {retryingCount > 0 && !wait && (
        <RetryNotice retryingCount={retryingCount} />
      )}
      {failedCount > 0 && <FailureNotice failedCount={failedCount} />}
      {phase !== 'finished' && (
        <AppText variant="secondary" tone="muted" isCentered>
          {isWorking
            ? 'Loading needs Nuthatch to be open, so this screen keeps your phone awake.'
            : 'The posts are already in your vault.'}
        </AppText>
      )}
    </>
  );
};

const RunningCard = ({progress}: ImportProgressViewProps): ReactElement => {
  const vault = useVault();
  const {phase, totalCount, remainingCount, downloadCount, remainingMs} =
    progress;
  const isPaused = phase === 'paused';
  const togglePause = useAction(() => setImportPaused(vault, !isPaused));
  const countsText = describeImportCounts(progress);
  return (
    <ProgressPanel
      title={getImportTitle(progress)}
      fraction={(totalCount - remainingCount) / (totalCount + downloadCount)}
      detail={
        phase === 'fetching'
          ? `${countsText} · ${formatTimeRemaining(remainingMs)}`
          : countsText
      }>
      <Button
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? faPlay : faPause}
        variant={isPaused ? 'primary' : 'secondary'}
        onPress={togglePause.run}
      />
    </ProgressPanel>
  );
};
