import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import {faCircleHalfStroke} from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faClipboard} from '@fortawesome/free-solid-svg-icons/faClipboard';
import {faMoon} from '@fortawesome/free-solid-svg-icons/faMoon';
import {faSun} from '@fortawesome/free-solid-svg-icons/faSun';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {faWifi} from '@fortawesome/free-solid-svg-icons/faWifi';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {reportFailure} from '../../../lib/Helpers/reportFailure';
import {updateSettings} from '../../../lib/Services/settings';
import {showToast} from '../../../lib/Stores/toastStore';
import {
  useXConnection,
  X_CONNECTION_LABELS,
} from '../../../lib/Stores/useXConnection';
import {useVault} from '../../../lib/Stores/vaultContext';
import type {Settings} from '../../../types/settings';
import {Row} from '../../Common/Row';
import {RowGroup} from '../../Common/RowGroup';
import {Screen} from '../../Common/Screen';
import {SectionTitle} from '../../Common/SectionTitle';
import {SegmentedControl} from '../../Common/SegmentedControl';
import {SwitchRow} from '../../Common/SwitchRow';
import {PalettePicker} from './PalettePicker';
import {PalettePreview} from './PalettePreview';
import {VaultRows} from './VaultRows';

const APPEARANCE_OPTIONS = [
  {value: 'system', label: 'System', icon: faCircleHalfStroke},
  {value: 'light', label: 'Light', icon: faSun},
  {value: 'dark', label: 'Dark', icon: faMoon},
] as const;

export const SettingsScreen = (): ReactElement => {
  const vault = useVault();
  const navigation = useNavigation();
  const xConnection = useXConnection();
  const settings = useStore(vault.settings);
  // Not `useAction`: a change made while the previous one is being stored must not be dropped.
  const applyChanges = (changes: Partial<Settings>): Promise<void> =>
    updateSettings(vault, changes).catch(error =>
      showToast({
        message: reportFailure(
          vault,
          error,
          "Couldn't save this setting. Try again.",
        ),
      }),
    );

  return (
    <Screen title="Settings">
      <SectionTitle>Palette</SectionTitle>
      <PalettePreview />
      <PalettePicker
        value={settings.paletteId}
        onChange={paletteId => applyChanges({paletteId})}
      />
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={settings.appearance}
        onChange={appearance => applyChanges({appearance})}
      />

      <SectionTitle>Saving</SectionTitle>
      <RowGroup>
        <SwitchRow
          icon={faClipboard}
          title="Clipboard detection"
          subtitle="Offers copied links"
          value={settings.clipboardDetect}
          onValueChange={clipboardDetect => applyChanges({clipboardDetect})}
        />
        <SwitchRow
          icon={faBoxArchive}
          title="Auto-archive"
          subtitle="Downloads media as you save"
          value={settings.autoArchive}
          onValueChange={autoArchive => applyChanges({autoArchive})}
        />
        <SwitchRow
          icon={faWifi}
          title="Wi-Fi-only downloads"
          subtitle="Saves mobile data"
          value={settings.wifiOnly}
          onValueChange={wifiOnly => applyChanges({wifiOnly})}
        />
      </RowGroup>

      <SectionTitle>Your vault</SectionTitle>
      <VaultRows />

      <SectionTitle>More</SectionTitle>
      <RowGroup>
        <Row
          icon={faUser}
          title="Connect X"
          subtitle={X_CONNECTION_LABELS[xConnection]}
          onPress={() => navigation.navigate('ConnectX')}
        />
        <Row
          icon={faCircleInfo}
          title="About"
          subtitle="Version, privacy and credits"
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </Screen>
  );
};
