import {faClipboard} from '@fortawesome/free-solid-svg-icons/faClipboard';
import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faPlane} from '@fortawesome/free-solid-svg-icons/faPlane';
import {faShareFromSquare} from '@fortawesome/free-solid-svg-icons/faShareFromSquare';
import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {
  useFocusEffect,
  type CompositeScreenProps,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useCallback, useRef, useState, type ReactElement} from 'react';
import {Keyboard, type ScrollView} from 'react-native';
import {formatUrl} from '../../../lib/Helpers/formatting';
import {showToast} from '../../../lib/Stores/toastStore';
import {useClipboardOffer} from '../../../lib/Stores/useClipboardOffer';
import {useNetworkType} from '../../../lib/Stores/useDownloadStatus';
import {SPACING} from '../../../styles/metrics';
import type {RootStackParamList, TabParamList} from '../../../types/navigation';
import {Banner} from '../../Common/Banner';
import {Row} from '../../Common/Row';
import {RowGroup} from '../../Common/RowGroup';
import {Screen} from '../../Common/Screen';
import {SectionTitle} from '../../Common/SectionTitle';
import {AddFormCard} from './AddFormCard';
import {useAddForm} from './useAddForm';

type AddScreenProps = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, 'Add'>,
  NativeStackScreenProps<RootStackParamList>
>;

export const AddScreen = ({
  navigation,
  route: {params},
}: AddScreenProps): ReactElement => {
  const isOffline = useNetworkType() === 'none';
  const offer = useClipboardOffer();
  const form = useAddForm(({postId, isNew}) => {
    Keyboard.dismiss();
    // Selecting the tab first makes Back lead to Vault.
    navigation.navigate('Vault');
    navigation.navigate('PostDetail', {postId});
    if (!isNew) {
      showToast({message: 'Already in your vault'});
    }
  });

  // Each opened link is a new `params` object, so the same link fills the field again.
  const [appliedParams, setAppliedParams] = useState<typeof params>();
  if (params?.prefilledUrl && params !== appliedParams) {
    setAppliedParams(params);
    form.changeText(params.prefilledUrl);
  }

  // Scrolls the banners away, so that the field and Save both fit above the keyboard.
  const scrollRef = useRef<ScrollView>(null);
  const formOffsetRef = useRef(0);
  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () =>
        scrollRef.current?.scrollTo({y: formOffsetRef.current - SPACING.sm}),
      );
      return () => subscription.remove();
    }, []),
  );

  return (
    <Screen title="Add a post" scrollRef={scrollRef}>
      {offer && (
        <Banner
          icon={faClipboard}
          title="Save copied link?"
          message={formatUrl(offer.link.url)}
          messageLineCount={1}
          action={{
            label: 'Save',
            accessibilityLabel: 'Save copied link',
            onPress: () => form.save(offer.link.url),
          }}
          onDismiss={offer.dismiss}
        />
      )}
      {form.text === params?.prefilledUrl && (
        <Banner
          icon={faLink}
          title="This post isn't in your vault yet"
          message="Tap Save to keep it."
        />
      )}
      {isOffline && (
        <Banner
          tint="warning"
          icon={faPlane}
          title="You're offline"
          message="Save the link now. The post will load when you're back online."
        />
      )}
      <AddFormCard
        form={form}
        onImport={() => {
          navigation.navigate('Import', {text: form.text});
          form.changeText('');
        }}
        onLayout={event => {
          formOffsetRef.current = event.nativeEvent.layout.y;
        }}
      />
      <SectionTitle>Other ways to save</SectionTitle>
      <RowGroup>
        <Row
          icon={faShareFromSquare}
          title="Share from the X app"
          subtitle="Tap Share, then choose Nuthatch"
        />
        <Row
          icon={faFileImport}
          title="Import many posts"
          subtitle="From a list of links or an export file"
          onPress={() => navigation.navigate('Import')}
        />
      </RowGroup>
    </Screen>
  );
};
