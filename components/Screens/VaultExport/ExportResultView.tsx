import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import type {ReactElement} from 'react';
import {formatCount} from '../../../lib/Helpers/formatting';
import type {VaultExportResult} from '../../../lib/Services/VaultExport/exportVault';
import {Banner} from '../../Common/Banner';
import {CountTiles} from '../../Common/CountTiles';
import {StatusHeading} from '../../Common/StatusHeading';
import {useAnnouncement} from '../../Common/useAnnouncement';

const TITLE = 'Export finished';

interface ExportResultViewProps {
  result: VaultExportResult;
}

export const ExportResultView = ({
  result,
}: ExportResultViewProps): ReactElement => {
  useAnnouncement(TITLE);
  return (
    <>
      <StatusHeading
        icon={faCircleCheck}
        tint="success"
        title={TITLE}
        message={`It's in the folder “${result.directoryName}”. On a computer, open index.html in it to browse your posts.`}
      />
      <CountTiles
        tiles={[
          {label: 'Posts', count: result.postCount},
          {label: 'Media files', count: result.mediaFileCount},
          {label: 'Newly copied', count: result.copiedCount},
        ]}
      />
      {result.absentCount > 0 && (
        <Banner
          tint="warning"
          title={`${formatCount(result.absentCount, 'media item')} left out`}
          message="Archive the media on this phone, then export again."
        />
      )}
    </>
  );
};
