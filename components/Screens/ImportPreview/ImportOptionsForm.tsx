import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import {faHardDrive} from '@fortawesome/free-solid-svg-icons/faHardDrive';
import {faWifi} from '@fortawesome/free-solid-svg-icons/faWifi';
import type {ReactElement} from 'react';
import {formatBytes} from '../../../lib/Helpers/formatting';
import type {ImportPreview} from '../../../lib/Services/Import/previewImport';
import {LOW_STORAGE_BYTES} from '../../../lib/Services/Queues/downloadQueue';
import {useSetting} from '../../../lib/Stores/useSetting';
import type {ImportOptions} from '../../../types/import';
import {Banner} from '../../Common/Banner';
import {Row} from '../../Common/Row';
import {RowGroup} from '../../Common/RowGroup';
import {SectionTitle} from '../../Common/SectionTitle';
import {SwitchRow} from '../../Common/SwitchRow';
import {LabelRow} from './LabelRow';

interface ImportOptionsFormProps {
  preview: ImportPreview;
  options: ImportOptions;
  onChange(changes: Partial<ImportOptions>): void;
}

export const ImportOptionsForm = (
  props: ImportOptionsFormProps,
): ReactElement => (
  <>
    {props.preview.newCount > 0 && <MediaOptions {...props} />}
    <SectionTitle>Organize</SectionTitle>
    <RowGroup>
      <LabelRow
        kind="tag"
        name={props.options.tagName}
        onChange={tagName => props.onChange({tagName})}
      />
      <LabelRow
        kind="collection"
        name={props.options.collectionName}
        onChange={collectionName => props.onChange({collectionName})}
      />
    </RowGroup>
  </>
);

const MediaOptions = ({
  preview: {postBytes, mediaBytes, freeBytes},
  options: {shouldArchive, isWifiOnly},
  onChange,
}: ImportOptionsFormProps): ReactElement => {
  const isAlwaysWifiOnly = useSetting('wifiOnly');
  const estimatedBytes = postBytes + (shouldArchive ? mediaBytes : 0);
  const mayNotFit = estimatedBytes > freeBytes - LOW_STORAGE_BYTES;
  return (
    <>
      <SectionTitle>Media</SectionTitle>
      <RowGroup>
        <SwitchRow
          icon={faBoxArchive}
          title="Archive media"
          subtitle="Keeps the new posts' media offline"
          value={shouldArchive}
          onValueChange={value => onChange({shouldArchive: value})}
        />
        <SwitchRow
          icon={faWifi}
          title="On Wi-Fi only"
          subtitle={isAlwaysWifiOnly ? 'Turned on in Settings' : undefined}
          value={isWifiOnly || isAlwaysWifiOnly}
          isDisabled={isAlwaysWifiOnly}
          onValueChange={value => onChange({isWifiOnly: value})}
        />
        <Row
          icon={faHardDrive}
          iconTint={mayNotFit ? 'warning' : 'info'}
          title={`Needs about ${formatBytes(estimatedBytes)}`}
          subtitle={`${formatBytes(freeBytes)} free on this phone`}
        />
      </RowGroup>
      {mayNotFit && (
        <Banner
          tint="warning"
          title="This may not fit"
          message="Downloads pause before the phone is full, and continue when you free some space."
        />
      )}
    </>
  );
};
