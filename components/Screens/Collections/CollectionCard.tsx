import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faGripLines} from '@fortawesome/free-solid-svg-icons/faGripLines';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReorderableDrag} from 'react-native-reorderable-list';
import {formatCount} from '../../../lib/Helpers/formatting';
import {SPACING} from '../../../styles/metrics';
import type {CollectionSummary} from '../../../types/organizing';
import {AppText} from '../../Common/AppText';
import {Card} from '../../Common/Card';
import {Icon} from '../../Common/Icon';
import {IconButton} from '../../Common/IconButton';
import {Touchable} from '../../Common/Touchable';
import type {SheetAction} from '../../Modals/ActionSheet';
import {CollectionCover} from './CollectionCover';

interface CollectionCardProps {
  collection: CollectionSummary;
  /** The alternative to dragging. Empty when this is the only collection. */
  moveActions: readonly SheetAction[];
  onMenuPress(): void;
}

export const CollectionCard = ({
  collection: {id, name, postCount, covers},
  moveActions,
  onMenuPress,
}: CollectionCardProps): ReactElement => {
  const navigation = useNavigation();
  const startDrag = useReorderableDrag();
  const countText = formatCount(postCount, 'post');
  return (
    <Card testID="collection-card" isPadded={false} style={styles.card}>
      <Touchable
        label={`${name}, ${countText}`}
        accessibilityActions={moveActions.map(({title}) => ({
          name: title,
          label: title,
        }))}
        onAccessibilityAction={({nativeEvent}) =>
          moveActions
            .find(({title}) => title === nativeEvent.actionName)
            ?.onPress()
        }
        onPress={() =>
          navigation.navigate('CollectionPosts', {collectionId: id})
        }
        onLongPress={startDrag}
        style={styles.summary}>
        <CollectionCover covers={covers} />
        <View style={styles.texts}>
          <AppText variant="row" weight="semibold" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="secondary" tone="muted">
            {countText}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon={faEllipsis}
        label={`Options for ${name}`}
        variant="plain"
        tone="muted"
        onPress={onMenuPress}
      />
      {moveActions.length > 0 && (
        <Touchable
          testID="drag-handle"
          aria-hidden
          tabIndex={-1}
          onPressIn={startDrag}
          style={styles.handle}>
          <Icon icon={faGripLines} tone="muted" />
        </Touchable>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', marginBottom: SPACING.cardGap},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: SPACING.card,
    paddingRight: 0,
  },
  texts: {flex: 1},
  handle: {alignItems: 'center'},
});
