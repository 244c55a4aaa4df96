import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {faShareNodes} from '@fortawesome/free-solid-svg-icons/faShareNodes';
import {useCallback, type ReactElement} from 'react';
import {formatBytes, formatCount} from '../../lib/Helpers/formatting';
import {
  exportMedia,
  getExportSummary,
  type ExportDestination,
  type ExportProgress,
  type ExportResult,
  type ExportSelection,
  type ExportSummary,
} from '../../lib/Services/MediaExport/exportMedia';
import {archivePosts} from '../../lib/Services/Posts/archivePosts';
import {showToast} from '../../lib/Stores/toastStore';
import {useAction} from '../../lib/Stores/useAction';
import {useOperation} from '../../lib/Stores/useOperation';
import {useVaultQuery} from '../../lib/Stores/useVaultQuery';
import {useVault} from '../../lib/Stores/vaultContext';
import {Banner} from '../Common/Banner';
import {ErrorState} from '../Common/ErrorState';
import {ProgressPanel} from '../Common/ProgressPanel';
import {Row} from '../Common/Row';
import {RowGroup} from '../Common/RowGroup';
import {RowGroupSkeleton} from '../Common/Skeleton';
import {SheetLayout} from './SheetLayout';
import {SheetPortal} from './SheetPortal';

const DESTINATIONS = [
  {
    destination: 'photos',
    title: 'Save to Photos',
    icon: faImages,
    gifHint: 'GIFs are saved as videos',
  },
  {
    destination: 'files',
    title: 'Save to Files',
    icon: faFolderOpen,
    gifHint: 'GIFs become .gif files',
  },
  {
    destination: 'share',
    title: 'Send to another app',
    icon: faShareNodes,
    gifHint: 'GIFs become .gif files',
  },
] as const;

interface ExportFormProps extends ExportSelection {
  onClose(): void;
}

interface ExportSheetProps extends ExportFormProps {
  isVisible: boolean;
}

export const ExportSheet = ({
  isVisible,
  ...formProps
}: ExportSheetProps): ReactElement => (
  <SheetPortal isVisible={isVisible} onClose={formProps.onClose}>
    <ExportForm {...formProps} />
  </SheetPortal>
);

const announceExport = (
  destination: ExportDestination,
  exportedCount: number,
  failedCount: number,
): void => {
  if (failedCount > 0) {
    showToast({
      message: `Exported ${formatCount(exportedCount, 'item')}. ${formatCount(failedCount, 'item')} couldn't be exported.`,
    });
  } else if (destination !== 'share') {
    showToast({
      message: `Saved ${formatCount(exportedCount, 'item')} to ${destination === 'photos' ? 'Photos' : 'Files'}`,
    });
  }
};

const ExportForm = ({
  postIds,
  mediaId,
  onClose,
}: ExportFormProps): ReactElement => {
  const vault = useVault();
  const {
    data: summary,
    hasFailed,
    reload,
  } = useVaultQuery(
    useCallback(
      () => getExportSummary(vault, {postIds, mediaId}),
      [vault, postIds, mediaId],
    ),
  );
  const {state, start, cancel} = useOperation<ExportProgress, ExportResult>(
    "Couldn't export. Try again.",
  );
  const openSettings = useAction(() => vault.links.openAppSettings());

  const exportTo = async (destination: ExportDestination): Promise<void> => {
    const result = await start(control =>
      exportMedia(vault, {postIds, mediaId}, destination, control),
    );
    if (result?.outcome === 'exported') {
      onClose();
      announceExport(destination, result.exportedCount, result.failedCount);
    }
  };

  if (!summary) {
    return (
      <SheetLayout title="Export">
        {hasFailed ? (
          <ErrorState
            title="Couldn't read the media"
            message="Nothing was changed."
            onRetry={reload}
          />
        ) : (
          <RowGroupSkeleton rowCount={DESTINATIONS.length} />
        )}
      </SheetLayout>
    );
  }
  const hasArchivedMedia = summary.archivedCount > 0;
  const subtitle = hasArchivedMedia
    ? `${formatCount(summary.archivedCount, 'item')} · ${formatBytes(summary.archivedBytes)}`
    : undefined;

  if (state.status === 'running') {
    const {progress} = state;
    return (
      <SheetLayout title="Export" subtitle={subtitle}>
        <ProgressPanel
          title={
            progress?.isConvertingGif ? 'Making the GIF file' : 'Exporting'
          }
          fraction={progress?.fraction ?? null}
          detail={
            progress && progress.itemCount > 1
              ? `Item ${progress.itemNumber} of ${progress.itemCount}`
              : undefined
          }
          onCancel={cancel}
        />
      </SheetLayout>
    );
  }
  return (
    <SheetLayout title="Export" subtitle={subtitle}>
      {state.status === 'failed' && (
        <Banner tint="danger" title="Not exported" message={state.message} />
      )}
      {state.status === 'succeeded' &&
        state.result.outcome === 'permission_denied' && (
          <Banner
            tint="warning"
            title="Allow Photos access in Settings"
            message="Nuthatch only adds to your library. It can't see your photos."
            action={{label: 'Open Settings', onPress: openSettings.run}}
          />
        )}
      <AvailabilityBanner summary={summary} postIds={postIds} />
      {hasArchivedMedia && (
        <RowGroup>
          {DESTINATIONS.map(({destination, title, icon, gifHint}) => (
            <Row
              key={destination}
              title={title}
              icon={icon}
              subtitle={summary.archivedGifCount > 0 ? gifHint : undefined}
              onPress={() => exportTo(destination)}
            />
          ))}
        </RowGroup>
      )}
    </SheetLayout>
  );
};

interface AvailabilityBannerProps {
  summary: ExportSummary;
  postIds: readonly string[];
}

const AvailabilityBanner = ({
  summary: {archivedCount, unarchivedCount},
  postIds,
}: AvailabilityBannerProps): ReactElement | null => {
  const vault = useVault();
  const archive = useAction(async () => {
    await archivePosts(vault, postIds);
    showToast({message: 'Added to downloads'});
  }, "Couldn't start archiving. Try again.");

  if (unarchivedCount > 0) {
    return (
      <Banner
        tint="info"
        title={`${formatCount(unarchivedCount, "item isn't", "items aren't")} archived`}
        message="Only media that is on this phone can be exported."
        action={{label: 'Archive media', onPress: archive.run}}
      />
    );
  }
  return archivedCount === 0 ? (
    <Banner
      tint="info"
      title="Nothing to export"
      message="There are no videos, GIFs or photos here."
    />
  ) : null;
};
