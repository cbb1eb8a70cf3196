import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { colors, panelStyle, pressedStyle, spacing, type Tone, tones } from '../theme';

interface Props {
  title: string;
  tone: Tone;
  /** Shown after the title, or under it when both do not fit. */
  accessory?: ReactNode;
  accessibilityLabel: string;
  onPress(): void;
  children: ReactNode;
}

/** A pressable summary panel. Tiles in one row share its width equally. */
export function Tile({
  title,
  tone,
  accessory,
  accessibilityLabel,
  onPress,
  children,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.tile,
        { backgroundColor: colors[tones[tone].surface] },
        pressed && pressedStyle,
      ]}
    >
      <View style={styles.heading}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...panelStyle,
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    minHeight: 24,
  },
  title: { flexShrink: 1, fontSize: 15 },
});
