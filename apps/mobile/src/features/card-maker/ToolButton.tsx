import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconProps } from '../../components/Icon';
import { colors, mutedButtonStyle, pressedStyle, sizes } from '../../theme';

interface Props extends Pick<IconProps, 'icon' | 'isDirectional'> {
  role?: 'button' | 'switch' | 'radio';
  label: string;
  /** The state of a switch or a radio button. */
  isChecked?: boolean;
  isHighlighted?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** A compact control with an icon above its label, for a row of tools. */
export function ToolButton({
  icon,
  isDirectional,
  role = 'button',
  label,
  isChecked,
  isHighlighted = false,
  disabled = false,
  onPress,
}: Props): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.tool,
        isChecked && styles.checked,
        isHighlighted && styles.highlighted,
        pressed && pressedStyle,
        disabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} isDirectional={isDirectional} size={20} />
      <AppText
        variant="labelStrong"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tool: {
    ...mutedButtonStyle,
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
  },
  checked: { borderColor: colors.outline, backgroundColor: colors.selected },
  highlighted: { backgroundColor: colors.warningSurface },
  disabled: { opacity: 0.4 },
});
