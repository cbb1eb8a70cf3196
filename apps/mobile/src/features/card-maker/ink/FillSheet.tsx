import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { InkWriting } from './useInkWriting';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Chip } from '../../../components/Chip';
import { MascotMessage } from '../../../components/MascotMessage';
import { Sheet } from '../../../components/Sheet';
import { useToast } from '../../../components/ToastProvider';

interface Props {
  writing: InkWriting;
  onClose(): void;
}

/** Fills cells from the practice ink, and sets whether repeats of a character are copied. */
export function FillSheet({ writing, onClose }: Props): ReactNode {
  const { t } = useTranslation('ink');
  const showToast = useToast();
  const { practiceFillCount: count, isCopyingRepeats, setIsCopyingRepeats } = writing;

  function fillFromPractice(): void {
    writing.fillFromPractice();
    showToast(t('fill.filled', { count }));
    onClose();
  }

  return (
    <Sheet title={t('fill.title')} onClose={onClose}>
      <MascotMessage
        tone={count > 0 ? 'success' : 'neutral'}
        message={count > 0 ? t('fill.practiceCount', { count }) : t('fill.noPractice')}
      />
      <Button
        icon={WandSparkles}
        label={t('fill.practice')}
        disabled={count === 0}
        onPress={fillFromPractice}
      />
      <AppText role="heading" variant="captionStrong">
        {t('fill.repeats')}
      </AppText>
      <ButtonRow>
        <Chip
          label={t('fill.copyRepeats')}
          isSelected={isCopyingRepeats}
          onPress={() => setIsCopyingRepeats(true)}
        />
        <Chip
          label={t('fill.writeRepeats')}
          isSelected={!isCopyingRepeats}
          onPress={() => setIsCopyingRepeats(false)}
        />
      </ButtonRow>
    </Sheet>
  );
}
