import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { colors, pressedStyle, sizes, spacing } from '../../../../theme';

interface Props<Value extends string> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onSelect(value: NoInfer<Value>): void;
}

/** The scrolling row of choices at the top of a panel. */
export function SectionPicker<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: Props<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {values.map((value) => (
        <Pressable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          onPress={() => onSelect(value)}
          style={({ pressed }) => [styles.target, pressed && pressedStyle]}
        >
          <View style={[styles.pill, value === selectedValue && styles.selectedPill]}>
            <AppText
              variant="captionStrong"
              color={value === selectedValue ? 'onPrimary' : 'textMuted'}
              maxFontSizeMultiplier={1.3}
            >
              {getLabel(value)}
            </AppText>
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  target: {
    flexGrow: 1,
    height: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs + 1,
    borderRadius: sizes.radius - 2,
  },
  selectedPill: { backgroundColor: colors.text },
});
