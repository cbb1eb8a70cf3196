import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { colors, pressedStyle, sizes, spacing } from '../theme';

interface Props<Value extends string> {
  steps: { value: Value; label: string; isEnabled: boolean }[];
  currentValue: Value;
  onSelect(value: Value): void;
}

export function StepIndicator<Value extends string>({
  steps,
  currentValue,
  onSelect,
}: Props<Value>): ReactNode {
  return (
    <View role="tablist" style={styles.row}>
      {steps.map(({ value, label, isEnabled }) => {
        const isCurrent = value === currentValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-selected={isCurrent}
            disabled={!isEnabled}
            onPress={() => onSelect(value)}
            style={({ pressed }) => [styles.step, pressed && pressedStyle]}
          >
            <View
              style={[styles.bar, isEnabled && styles.enabledBar, isCurrent && styles.currentBar]}
            />
            <AppText
              variant={isCurrent ? 'labelStrong' : 'label'}
              color={isCurrent ? 'primary' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs + 2, paddingHorizontal: spacing.lg },
  step: { flex: 1, minHeight: sizes.touchTarget, gap: spacing.xs + 2, paddingTop: spacing.xs + 2 },
  bar: { height: 6, borderRadius: 2, backgroundColor: colors.divider },
  enabledBar: { backgroundColor: colors.text },
  currentBar: { backgroundColor: colors.primary },
});
