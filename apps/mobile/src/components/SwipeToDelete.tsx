import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef, useState } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './Icon';
import { useTextDirection } from '../locales/useLanguage';
import { colors, sizes, spacing } from '../theme';

interface Props {
  /** Called when the row is swiped open. The row closes when the promise settles. */
  onDelete(): Promise<void>;
  /** The row disables its press while isSwiped, so that the end of a swipe is not also a tap. */
  children(isSwiped: boolean): ReactNode;
}

function renderDeleteMark(): ReactNode {
  return (
    <View style={styles.deleteMark}>
      <Icon icon={Trash} color="onPrimary" size={26} />
    </View>
  );
}

/** A row that is swiped from its trailing edge. The caller provides the accessibility action. */
export function SwipeToDelete({ onDelete, children }: Props): ReactNode {
  const direction = useTextDirection();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  async function deleteRow(): Promise<void> {
    await onDelete();
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderLeftActions={direction === 'rtl' ? renderDeleteMark : undefined}
      renderRightActions={direction === 'ltr' ? renderDeleteMark : undefined}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      onSwipeableWillOpen={deleteRow}
      // Swipeable lays out its actions for the phone's direction, not the UI language's.
      containerStyle={[styles.container, { direction: I18nManager.isRTL ? 'rtl' : 'ltr' }]}
      childrenContainerStyle={{ direction }}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  deleteMark: {
    width: 80,
    margin: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
    backgroundColor: colors.error,
  },
});
