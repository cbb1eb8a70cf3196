import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CopyProgress } from './useCopyProgress';
import { Button } from '../../../components/Button';
import { ltrStyle, spacing } from '../../../theme';
import type { NextButtonSide } from '../preferences';

interface Props extends CopyProgress {
  nextButtonSide: NextButtonSide;
}

const BUTTON_HEIGHT = 72;

/**
 * Previous and Next, large enough to press without looking. The row does not mirror: its order
 * follows the user's free hand, and its arrows follow the Korean.
 */
export function CopyControls({ steps, stepIndex, selectStep, nextButtonSide }: Props): ReactNode {
  const { t } = useTranslation('worksheet');
  const isLastStep = stepIndex === steps.length - 1;
  const flexDirection = nextButtonSide === 'right' ? 'row' : 'row-reverse';

  return (
    <View style={[styles.controls, ltrStyle, { flexDirection }]}>
      <Button
        variant="secondary"
        // With Next on the left, two straight arrows would point at each other.
        icon={nextButtonSide === 'right' ? ArrowLeft : Undo2}
        label={t('copy.previous')}
        disabled={stepIndex === 0}
        onPress={() => selectStep(stepIndex - 1)}
        style={styles.previous}
      />
      <Button
        icon={isLastStep ? Check : ArrowRight}
        label={t(isLastStep ? 'copy.finish' : 'copy.next')}
        onPress={() => selectStep(stepIndex + 1)}
        style={styles.next}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { minHeight: BUTTON_HEIGHT, gap: spacing.md },
  previous: { minWidth: '36%', maxWidth: '50%' },
  next: { flex: 1 },
});
