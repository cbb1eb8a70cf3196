import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Icon, type IconProps } from './Icon';
import { pressedStyle, sizes } from '../theme';

interface Props extends IconProps {
  label: string;
  onPress(): void;
  disabled?: boolean;
}

export function IconButton({ label, onPress, disabled = false, ...iconProps }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && pressedStyle, disabled && styles.disabled]}
    >
      <Icon size={24} {...iconProps} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
});
