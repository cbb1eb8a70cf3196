import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { type ColorName, pressedStyle, sizes, spacing, type TextVariant } from '../theme';

interface Props {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  color?: ColorName;
  variant?: TextVariant;
  disabled?: boolean;
  /** Replaces label for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'primary',
  variant = 'bodyStrong',
  disabled = false,
  accessibilityLabel = label,
  style,
}: Props): ReactNode {
  const labelColor = disabled ? 'textMuted' : color;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && pressedStyle, style]}
    >
      {icon && <Icon icon={icon} color={labelColor} size={18} />}
      <AppText
        variant={variant}
        color={labelColor}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
        isCentered={!icon}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
  },
  label: { flexShrink: 1 },
});
