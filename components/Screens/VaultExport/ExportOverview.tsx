import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';
import {faGlobe} from '@fortawesome/free-solid-svg-icons/faGlobe';
import {faPhotoFilm} from '@fortawesome/free-solid-svg-icons/faPhotoFilm';
import {faRotate} from '@fortawesome/free-solid-svg-icons/faRotate';
import type {ReactElement} from 'react';
import {formatBytes, formatCount} from '../../../lib/Helpers/formatting';
import type {VaultExportSummary} from '../../../lib/Services/VaultExport/exportVault';
import {Banner} from '../../Common/Banner';
import {Row} from '../../Common/Row';
import {RowGroup} from '../../Common/RowGroup';
import {SectionTitle} from '../../Common/SectionTitle';
import {RowGroupSkeleton} from '../../Common/Skeleton';

interface ExportOverviewProps {
  /** Undefined while it loads. */
  summary: VaultExportSummary | undefined;
}

export const ExportOverview = ({
  summary,
}: ExportOverviewProps): ReactElement => (
  <>
    {!!summary?.unarchivedCount && (
      <Banner
        tint="warning"
        title={`${formatCount(summary.unarchivedCount, "media item isn't", "media items aren't")} on this phone`}
        message="Only archived media can be copied. The posts are exported either way."
      />
    )}
    <SectionTitle>What you get</SectionTitle>
    {summary ? (
      <RowGroup>
        <Row
          icon={faPhotoFilm}
          title={`${formatCount(summary.fileCount, 'media file')} · ${formatBytes(summary.bytes)}`}
          subtitle="Videos, GIFs and images as ordinary files."
        />
        <Row
          icon={faGlobe}
          title="Pages for any browser"
          subtitle="Read and play your posts offline. They show your ratings, tags and notes."
        />
        <Row
          icon={faFileImport}
          title="A way back in"
          subtitle="Import the folder on any phone, with no network."
        />
        <Row
          icon={faRotate}
          title="Quick updates"
          subtitle="Choose the same folder again: only new media is copied, and posts you deleted leave the export."
        />
      </RowGroup>
    ) : (
      <RowGroupSkeleton rowCount={4} />
    )}
  </>
);
