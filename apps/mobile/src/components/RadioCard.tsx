import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { colors, panelStyle, pressedStyle, sizes, spacing } from '../theme';

interface Props {
  isSelected: boolean;
  onPress(): void;
  /** The option's text, which is also its accessible name. */
  children: ReactNode;
}

/** One option of a single-choice group whose options need an explanation. */
export function RadioCard({ isSelected, onPress, children }: Props): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.card, isSelected && styles.selected, pressed && pressedStyle]}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'primary' : 'textMuted'}
        size={24}
      />
      <View style={styles.content}>{children}</View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md + 1,
    borderWidth: 1,
    borderColor: colors.outlineMuted,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  selected: { ...panelStyle, padding: spacing.md, backgroundColor: colors.selected },
  content: { flex: 1, gap: 2 },
});
