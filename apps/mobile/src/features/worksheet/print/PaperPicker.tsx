import File from 'lucide-react-native/icons/file';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { RadioCard } from '../../../components/RadioCard';
import { Sheet } from '../../../components/Sheet';
import { TextButton } from '../../../components/TextButton';
import { spacing } from '../../../theme';
import { PAPER_IDS, type PaperId } from '../sheets/paper';

interface Props {
  selectedId: PaperId;
  onSelect(paperId: PaperId): void;
}

/** A header button that names the paper and opens the choice of sizes. */
export function PaperPicker({ selectedId, onSelect }: Props): ReactNode {
  const { t } = useTranslation('worksheet');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = t(`paper.names.${selectedId}`);

  function selectPaper(paperId: PaperId): void {
    setIsSheetOpen(false);
    onSelect(paperId);
  }

  return (
    <>
      <TextButton
        icon={File}
        label={name}
        accessibilityLabel={t('paper.change', { name })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {isSheetOpen && (
        <Sheet title={t('paper.title')} onClose={() => setIsSheetOpen(false)}>
          {PAPER_IDS.map((paperId) => (
            <RadioCard
              key={paperId}
              isSelected={paperId === selectedId}
              onPress={() => selectPaper(paperId)}
            >
              <AppText variant="bodyStrong">{t(`paper.names.${paperId}`)}</AppText>
              <AppText variant="caption" color="textMuted">
                {t(`paper.dimensions.${paperId}`)}
              </AppText>
            </RadioCard>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginEnd: spacing.md },
});
