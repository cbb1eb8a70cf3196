import type { ReactNode } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { useTextDirection } from '../locales/useLanguage';
import { colors } from '../theme';

interface Props {
  completedCount: number;
  totalCount: number;
  label: string;
}

export function ProgressBar({ completedCount, totalCount, label }: Props): ReactNode {
  const isMotionReduced = useReducedMotion();
  // Bar takes its direction from I18nManager, which follows the phone and not the UI language.
  const barDirection = I18nManager.isRTL ? 'rtl' : 'ltr';
  const isMirrored = useTextDirection() !== barDirection;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={[{ direction: barDirection }, isMirrored && styles.mirrored]}
    >
      <Bar
        progress={totalCount === 0 ? 0 : completedCount / totalCount}
        animated={!isMotionReduced}
        width={null}
        height={8}
        borderRadius={3}
        borderColor={colors.outline}
        color={colors.progress}
        unfilledColor={colors.surface}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
