import {faPaste} from '@fortawesome/free-solid-svg-icons/faPaste';
import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {formatCount} from '../../../lib/Helpers/formatting';
import {useNetworkType} from '../../../lib/Stores/useDownloadStatus';
import {useSetting} from '../../../lib/Stores/useSetting';
import {SPACING} from '../../../styles/metrics';
import {Banner} from '../../Common/Banner';
import {Button} from '../../Common/Button';
import {Card} from '../../Common/Card';
import {SwitchRow} from '../../Common/SwitchRow';
import {TextField} from '../../Common/TextField';
import type {AddForm} from './useAddForm';

/** A native input takes seconds to lay out a megabyte on one line. */
const MAX_DISPLAYED_LENGTH = 2000;

const truncateText = (text: string): string =>
  text.length > MAX_DISPLAYED_LENGTH
    ? `${text.slice(0, MAX_DISPLAYED_LENGTH)}…`
    : text;

interface AddFormCardProps extends Pick<ViewProps, 'onLayout'> {
  form: AddForm;
  onImport(): void;
}

export const AddFormCard = ({
  form,
  onImport,
  onLayout,
}: AddFormCardProps): ReactElement => {
  const isWifiOnly = useSetting('wifiOnly');
  const isWaitingForWifi = useNetworkType() === 'cellular' && isWifiOnly;
  const hasSeveralLinks = form.links.length > 1;
  const saveText = (): void => form.save(form.text);
  return (
    <Card isPadded={false} onLayout={onLayout}>
      <View style={styles.field}>
        <TextField
          label="Post link"
          placeholder="x.com/…/status/…"
          value={truncateText(form.text)}
          error={form.errorMessage}
          onChangeText={form.changeText}
          onSubmitEditing={saveText}
          inputMode="url"
          returnKeyType="go"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          trailing={
            <Button
              label="Paste"
              icon={faPaste}
              variant="secondary"
              isCompact
              onPress={form.paste}
            />
          }
        />
        {hasSeveralLinks && (
          <Banner
            title={`${formatCount(form.links.length, 'post link')} found`}
            message="Import them together, or save just the first."
            action={{label: 'Import all', onPress: onImport}}
          />
        )}
      </View>
      <SwitchRow
        title="Archive media now"
        subtitle={
          isWaitingForWifi
            ? 'Downloads will wait for Wi-Fi'
            : 'Keeps videos, GIFs and photos offline'
        }
        value={form.shouldArchive}
        onValueChange={form.setShouldArchive}
      />
      <Button
        label={hasSeveralLinks ? 'Save first link' : 'Save'}
        isBusy={form.isSaving}
        onPress={saveText}
        style={styles.save}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  field: {gap: SPACING.md, padding: 14, paddingBottom: SPACING.xs},
  save: {margin: 14, marginTop: SPACING.xs},
});
