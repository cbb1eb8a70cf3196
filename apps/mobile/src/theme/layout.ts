import type { ViewStyle } from 'react-native';

import { colors } from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const sizes = {
  outlineWidth: 2,
  radius: 8,
  radiusSmall: 4,
  touchTarget: 48,
  buttonHeight: 52,
  icon: 22,
  iconStroke: 2.2,
  maxContentWidth: 560,
} as const;

export const durations = { short: 150, long: 300 } as const;

/** The ink outline and hard offset shadow of panels and canvases. */
export const panelStyle = {
  backgroundColor: colors.surface,
  borderColor: colors.outline,
  borderWidth: sizes.outlineWidth,
  borderRadius: sizes.radius,
  boxShadow: `3px 3px 0 ${colors.shadow}`,
} as const satisfies ViewStyle;

/** A small muted button. Its transparent border takes a colour on selection, without a layout change. */
export const mutedButtonStyle = {
  minWidth: sizes.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
  borderWidth: sizes.outlineWidth,
  borderColor: 'transparent',
  borderRadius: sizes.radius,
  backgroundColor: colors.surfaceMuted,
} as const satisfies ViewStyle;

export const pressedStyle = { opacity: 0.6 } as const satisfies ViewStyle;

/** Stops a subtree from mirroring. Pass it in the style array, outside StyleSheet.create. */
export const ltrStyle = { direction: 'ltr' } as const satisfies ViewStyle;
