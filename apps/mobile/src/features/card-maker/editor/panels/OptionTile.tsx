import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { usePanelMetrics } from './usePanelMetrics';
import { AppText } from '../../../../components/AppText';
import { colors, pressedStyle, sizes, spacing } from '../../../../theme';

interface Props {
  label: string;
  /** Undefined for a tile that is an action, not one of several choices. */
  isSelected?: boolean;
  disabled?: boolean;
  onPress(): void;
  children: ReactNode;
}

/** An option with a picture above its label. */
export function OptionTile({
  label,
  isSelected,
  disabled = false,
  onPress,
  children,
}: Props): ReactNode {
  const { previewSize } = usePanelMetrics();

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.tile,
        isSelected && styles.selected,
        pressed && pressedStyle,
        disabled && styles.disabled,
      ]}
    >
      <View aria-hidden style={[styles.preview, { height: previewSize, minWidth: previewSize }]}>
        {children}
      </View>
      <AppText variant="labelStrong" maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    marginHorizontal: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderWidth: sizes.outlineWidth,
    borderColor: colors.surfaceMuted,
    borderRadius: sizes.radius,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { borderColor: colors.outline, backgroundColor: colors.selected },
  disabled: { opacity: 0.4 },
  preview: { alignItems: 'center', justifyContent: 'center' },
});
