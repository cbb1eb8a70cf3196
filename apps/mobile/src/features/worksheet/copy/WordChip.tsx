import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { CopyStep } from './copySteps';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { colors, pressedStyle, sizes, spacing } from '../../../theme';

interface Props {
  step: CopyStep;
  stepIndex: number;
  isCopied: boolean;
  isCurrent: boolean;
  onSelect(stepIndex: number): void;
  onMeasure(stepIndex: number, centerX: number): void;
}

/** One word of the message strip, after a return arrow if it starts a new line. */
export const WordChip = memo(function WordChip({
  step,
  stepIndex,
  isCopied,
  isCurrent,
  onSelect,
  onMeasure,
}: Props): ReactNode {
  const inactiveColor = isCopied ? 'success' : 'textMuted';

  return (
    <>
      {step.separator === 'lineBreak' && stepIndex > 0 && (
        <Icon icon={CornerDownLeft} color="textMuted" size={16} />
      )}
      <Pressable
        role="tab"
        aria-selected={isCurrent}
        accessibilityLanguage="ko"
        onPress={() => onSelect(stepIndex)}
        onLayout={({ nativeEvent: { layout } }) =>
          onMeasure(stepIndex, layout.x + layout.width / 2)
        }
        style={({ pressed }) => [
          styles.chip,
          isCopied && styles.copied,
          isCurrent && styles.current,
          pressed && pressedStyle,
        ]}
      >
        <AppText
          language="ko"
          variant="korean"
          color={isCurrent ? 'text' : inactiveColor}
          maxFontSizeMultiplier={1.3}
        >
          {step.text}
        </AppText>
      </Pressable>
    </>
  );
});

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: sizes.outlineWidth,
    borderColor: colors.surfaceMuted,
    borderRadius: sizes.radius,
    backgroundColor: colors.surfaceMuted,
  },
  copied: {
    borderColor: colors.successSurface,
    borderBottomColor: colors.progress,
    backgroundColor: colors.successSurface,
  },
  current: { borderColor: colors.outline, backgroundColor: colors.surface },
});
