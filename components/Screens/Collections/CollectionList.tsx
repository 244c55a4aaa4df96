import {faArrowDown} from '@fortawesome/free-solid-svg-icons/faArrowDown';
import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import ReorderableList, {reorderItems} from 'react-native-reorderable-list';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {reportFailure} from '../../../lib/Helpers/reportFailure';
import {reorderCollections} from '../../../lib/Services/Organizing/collections';
import {showToast} from '../../../lib/Stores/toastStore';
import {useVault} from '../../../lib/Stores/vaultContext';
import {SPACING} from '../../../styles/metrics';
import type {CollectionSummary} from '../../../types/organizing';
import type {SheetAction} from '../../Modals/ActionSheet';
import {CollectionMenu} from '../../Modals/CollectionMenu';
import {CollectionCard} from './CollectionCard';

/** A dropped order, shown until `storedCollections` is read again. */
interface PendingOrder {
  storedCollections: CollectionSummary[];
  collections: CollectionSummary[];
}

interface CollectionListProps {
  storedCollections: CollectionSummary[];
}

export const CollectionList = ({
  storedCollections,
}: CollectionListProps): ReactElement => {
  const vault = useVault();
  const insets = useSafeAreaInsets();
  const [pendingOrder, setPendingOrder] = useState<PendingOrder | null>(null);
  const [menu, setMenu] = useState({collectionId: '', isVisible: false});
  // Vertical only, which leaves horizontal swipes to the back gesture of iOS.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-SPACING.xs, SPACING.xs]),
    [],
  );
  const collections =
    pendingOrder?.storedCollections === storedCollections
      ? pendingOrder.collections
      : storedCollections;
  const menuIndex = collections.findIndex(({id}) => id === menu.collectionId);

  const moveCollection = (fromIndex: number, toIndex: number): void => {
    const reordered = reorderItems(collections, fromIndex, toIndex);
    setPendingOrder({storedCollections, collections: reordered});
    reorderCollections(
      vault,
      reordered.map(({id}) => id),
    ).catch(error => {
      setPendingOrder(null);
      showToast({
        message: reportFailure(
          vault,
          error,
          "Couldn't save this order. Try again.",
        ),
      });
    });
  };

  const getMoveActions = (index: number): SheetAction[] =>
    [
      {title: 'Move up', icon: faArrowUp, toIndex: index - 1},
      {title: 'Move down', icon: faArrowDown, toIndex: index + 1},
    ]
      .filter(({toIndex}) => toIndex >= 0 && toIndex < collections.length)
      .map(({toIndex, ...action}) => ({
        ...action,
        onPress: () => moveCollection(index, toIndex),
      }));

  return (
    <>
      <ReorderableList
        data={collections}
        keyExtractor={({id}) => id}
        panGesture={panGesture}
        onReorder={({from, to}) => moveCollection(from, to)}
        renderItem={({item, index}) => (
          <CollectionCard
            collection={item}
            moveActions={getMoveActions(index)}
            onMenuPress={() =>
              setMenu({collectionId: item.id, isVisible: true})
            }
          />
        )}
        contentContainerStyle={[
          styles.content,
          {paddingBottom: SPACING.sm + insets.bottom},
        ]}
      />
      {menuIndex >= 0 && (
        <CollectionMenu
          isVisible={menu.isVisible}
          onClose={() => setMenu({...menu, isVisible: false})}
          collection={collections[menuIndex]}
          extraActions={getMoveActions(menuIndex)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: SPACING.page, paddingHorizontal: SPACING.page},
});
