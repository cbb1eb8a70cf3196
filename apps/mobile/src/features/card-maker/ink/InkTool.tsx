import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { colors, pressedStyle, sizes } from '../../../theme';

interface Props {
  icon: LucideIcon;
  label: string;
  /** Makes the tool a switch. */
  isOn?: boolean;
  isHighlighted?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function InkTool({
  icon,
  label,
  isOn,
  isHighlighted = false,
  disabled = false,
  onPress,
}: Props): ReactNode {
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.tool,
        isOn && styles.on,
        isHighlighted && styles.highlighted,
        pressed && pressedStyle,
        disabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} size={20} />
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
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
    backgroundColor: colors.surfaceMuted,
  },
  on: { backgroundColor: colors.selected },
  highlighted: { backgroundColor: colors.warningSurface },
  disabled: { opacity: 0.4 },
});
