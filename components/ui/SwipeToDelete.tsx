import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { LIST_ROW_GAP } from '@/components/ui/ListRow';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

const ACTION_WIDTH = 88;

type SwipeToDeleteProps = {
  /** Identifies the item. A list recycles this component for other items. */
  itemId: string;
  onDelete: () => void;
  /** The row must ignore presses while `isSwiping`, or releasing a swipe would also open it. */
  renderRow: (isSwiping: boolean) => ReactNode;
};

export function SwipeToDelete({ itemId, onDelete, renderRow }: SwipeToDeleteProps) {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedItemId, setSwipedItemId] = useState<string | null>(null);
  // reset() fires no close event, and the deleted item can come back through Undo.
  if (swipedItemId !== null && swipedItemId !== itemId) setSwipedItemId(null);

  useLayoutEffect(() => {
    swipeableRef.current?.reset();
  }, [itemId]);

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={ACTION_WIDTH}
      onSwipeableOpenStartDrag={() => setSwipedItemId(itemId)}
      onSwipeableClose={() => setSwipedItemId(null)}
      // Deleting on release, not after the animation, when the row could show another item.
      onSwipeableWillOpen={onDelete}
      // The row is still here only if the deletion failed.
      onSwipeableOpen={() => swipeableRef.current?.close()}
      renderRightActions={() => (
        <View style={[styles.action, { backgroundColor: colors.errorContainer }]}>
          <Icon name="delete" color="error" />
        </View>
      )}
    >
      {renderRow(swipedItemId === itemId)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: LIST_ROW_GAP,
    marginBottom: LIST_ROW_GAP,
    borderRadius: RADII.row,
  },
});
