import {faCloud} from '@fortawesome/free-solid-svg-icons/faCloud';
import {faEyeSlash} from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import {faTowerBroadcast} from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import {useState, type ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {formatCount} from '../../../lib/Helpers/formatting';
import {useOpenUrl} from '../../../lib/Stores/useOpenUrl';
import {version} from '../../../package.json';
import {SPACING} from '../../../styles/metrics';
import {AppText} from '../../Common/AppText';
import {Row} from '../../Common/Row';
import {RowGroup} from '../../Common/RowGroup';
import {Screen} from '../../Common/Screen';
import {SectionTitle} from '../../Common/SectionTitle';
import {Sheet} from '../../Modals/Sheet';
import {MIT_LICENSE_PACKAGES} from './credits';

const ICON_LICENSE_URL = 'https://fontawesome.com/license/free';

export const AboutScreen = (): ReactElement => {
  const openUrl = useOpenUrl();
  const [isLibraryListVisible, setIsLibraryListVisible] = useState(false);
  const closeLibraryList = (): void => setIsLibraryListVisible(false);
  return (
    <Screen title="About">
      <View style={styles.identity}>
        <Image
          aria-hidden
          source={require('../../../assets/logo.png')}
          style={styles.logo}
        />
        <AppText variant="title">Nuthatch</AppText>
        <AppText tone="muted">Social Media Archive</AppText>
        <AppText
          variant="secondary"
          tone="muted">{`Version ${version}`}</AppText>
      </View>

      <SectionTitle>Privacy</SectionTitle>
      <RowGroup>
        <Row
          icon={faEyeSlash}
          title="No data is collected"
          subtitle="No account, server, analytics or ads. The developer can't see what you save."
        />
        <Row
          icon={faMobileScreen}
          title="Your vault is on this phone"
          subtitle="Posts, media, notes and tags are stored here, and archived posts open offline."
        />
        <Row
          icon={faTowerBroadcast}
          title="Posts load straight from X"
          subtitle="If you connect X, your sign-in is kept on this phone and sent to x.com only."
        />
        <Row
          icon={faCloud}
          title="Cloud sync is your choice"
          subtitle="Snapshots go to your own cloud storage only, without media or your sign-in."
        />
      </RowGroup>

      <SectionTitle>Credits</SectionTitle>
      <RowGroup>
        <Row
          title="Font Awesome Free"
          subtitle="Icons by Fonticons, Inc., under CC BY 4.0"
          onPress={() => openUrl(ICON_LICENSE_URL)}
        />
        <Row title="SQLite" subtitle="Public domain" />
        <Row title="Notifee" subtitle="Apache License 2.0" />
        <Row
          title="Open-source libraries"
          subtitle={`${formatCount(MIT_LICENSE_PACKAGES.length, 'package')} under the MIT License`}
          onPress={() => setIsLibraryListVisible(true)}
        />
      </RowGroup>

      <AppText variant="secondary" tone="muted" isCentered>
        Nuthatch is not affiliated with X Corp.
      </AppText>

      <Sheet
        isVisible={isLibraryListVisible}
        onClose={closeLibraryList}
        title="Open-source libraries"
        subtitle="Under the MIT License"
        headerAction={{label: 'Done', onPress: closeLibraryList}}
        rows={{
          items: MIT_LICENSE_PACKAGES,
          getKey: name => name,
          renderRow: name => <AppText style={styles.library}>{name}</AppText>,
        }}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  identity: {alignItems: 'center', gap: 2, paddingVertical: SPACING.md},
  library: {padding: SPACING.md},
  logo: {width: 84, height: 84, marginBottom: SPACING.md},
});
