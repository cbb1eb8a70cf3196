import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { colors, pressedStyle, sizes, spacing } from '../theme';

interface Props {
  label: string;
  isSelected: boolean;
  onPress(): void;
  leading?: ReactNode;
}

/** One option of a single-choice group. */
export function Chip({ label, isSelected, onPress, leading }: Props): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.chip, isSelected && styles.selected, pressed && pressedStyle]}
    >
      {leading}
      <AppText variant="captionStrong" style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    // The padding makes up for the thinner border, so selection does not move the layout.
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outlineMuted,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  selected: {
    paddingHorizontal: spacing.md - 1,
    borderWidth: sizes.outlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.selected,
  },
  label: { flexShrink: 1 },
});
