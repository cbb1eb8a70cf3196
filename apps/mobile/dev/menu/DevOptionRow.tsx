import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, pressedStyle, sizes, spacing, typography } from '../../src/theme';
import type { DevOptions } from '../options/devOptions';
import { devOptionsStore } from '../options/devOptionsStore';

interface DevOptionRowProps<Name extends keyof DevOptions> {
  name: Name;
  label: string;
  values: DevOptions[Name][];
}

export function DevOptionRow<Name extends keyof DevOptions>({
  name,
  label,
  values,
}: DevOptionRowProps<Name>): ReactElement {
  const selectedValue = useStore(devOptionsStore, (options) => options[name]);
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <View style={styles.values}>
        {values.map((value) => (
          <Pressable
            key={String(value)}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => devOptionsStore.setState({ [name]: value })}
            style={({ pressed }) => [
              styles.value,
              value === selectedValue && styles.selectedValue,
              pressed && pressedStyle,
            ]}
          >
            <Text style={styles.valueText}>{String(value)}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  label: { ...typography.captionStrong, color: colors.text },
  values: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  value: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: sizes.radius,
    borderWidth: sizes.outlineWidth,
    borderColor: colors.outlineMuted,
  },
  selectedValue: { borderColor: colors.outline, backgroundColor: colors.selected },
  valueText: { ...typography.caption, color: colors.text },
});
