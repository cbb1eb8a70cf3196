import type { TextStyle } from 'react-native';

export const typography = {
  display: { fontSize: 26, lineHeight: 32, fontWeight: '800' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  caption: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  captionStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  labelStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  korean: { fontSize: 20, lineHeight: 28, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
