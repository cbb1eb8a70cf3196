import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextDirection } from '../locales/useLanguage';
import { type ColorName, colors, sizes } from '../theme';

export interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  /** Mirrors the icon in right-to-left layouts. */
  isDirectional?: boolean;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = sizes.icon,
  isDirectional = false,
}: IconProps): ReactNode {
  const isMirrored = useTextDirection() === 'rtl' && isDirectional;

  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph color={colors[color]} size={size} strokeWidth={sizes.iconStroke} />
    </View>
  );
});

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
