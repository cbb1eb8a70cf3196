import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { Size } from '../../../../components/useLayoutSize';
import { colors, pressedStyle, sizes } from '../../../../theme';

interface Props extends Size {
  label: string;
  /** Undefined for a swatch that is an action, not one of several choices. */
  isSelected?: boolean;
  onPress(): void;
  children: ReactNode;
}

/** The selection ring and its gap take this much of a swatch's width and height. */
export const SWATCH_INSET = 8;

/** An option that is only a picture. */
export function Swatch({ label, isSelected, onPress, children, ...size }: Props): ReactNode {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.swatch,
        size,
        isSelected && styles.selected,
        pressed && pressedStyle,
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  swatch: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.outlineWidth,
    borderColor: 'transparent',
    borderRadius: sizes.radius,
  },
  selected: { borderColor: colors.primary },
});
