import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { type ColorName, colors, sizes, spacing } from '../theme';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive';

interface Props {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const BASE_HEIGHT = 3;

const PALETTES: Record<
  ButtonVariant | 'disabled',
  Record<'face' | 'label' | 'outline', ColorName>
> = {
  primary: { face: 'primary', label: 'onPrimary', outline: 'outline' },
  secondary: { face: 'surface', label: 'text', outline: 'outline' },
  destructive: { face: 'error', label: 'onPrimary', outline: 'outline' },
  disabled: { face: 'surfaceMuted', label: 'textMuted', outline: 'outlineMuted' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  isBusy = false,
  style,
}: Props): ReactNode {
  const palette = PALETTES[disabled ? 'disabled' : variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.base, { backgroundColor: colors[palette.outline] }]} />
          <View
            style={[
              styles.face,
              { backgroundColor: colors[palette.face], borderColor: colors[palette.outline] },
              pressed && styles.pressedFace,
            ]}
          >
            {isBusy && <ActivityIndicator color={colors[palette.label]} />}
            {icon && !isBusy && <Icon icon={icon} color={palette.label} size={20} />}
            <AppText
              variant="bodyStrong"
              color={palette.label}
              isCentered
              maxFontSizeMultiplier={1.5}
              style={styles.label}
            >
              {label}
            </AppText>
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { paddingBottom: BASE_HEIGHT },
  base: {
    position: 'absolute',
    top: BASE_HEIGHT,
    bottom: 0,
    left: 0,
    right: 0,
    borderRadius: sizes.radius,
  },
  face: {
    flexGrow: 1,
    minHeight: sizes.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderWidth: sizes.outlineWidth,
    borderRadius: sizes.radius,
  },
  pressedFace: { transform: [{ translateY: BASE_HEIGHT }] },
  label: { flexShrink: 1 },
});
