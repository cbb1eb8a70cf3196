import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { LoadingView } from '../components/LoadingView';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { SegmentedControl } from '../components/SegmentedControl';
import { NoKoreanState } from '../features/worksheet/NoKoreanState';
import { usePaperId } from '../features/worksheet/preferences';
import { CardImageFailure } from '../features/worksheet/print/CardImageFailure';
import { PaperPicker } from '../features/worksheet/print/PaperPicker';
import { PrintActions } from '../features/worksheet/print/PrintActions';
import { SheetPreview } from '../features/worksheet/print/SheetPreview';
import { useCardImage } from '../features/worksheet/print/useCardImage';
import { usePrintSheet } from '../features/worksheet/print/usePrintSheet';
import { SHEET_TYPES, type SheetType } from '../features/worksheet/sheets/sheet';

export function PrintScreen({ route }: StaticScreenProps<{ cardId: string }>): ReactNode {
  const { cardId } = route.params;
  const { t } = useTranslation('worksheet');
  const [sheetType, setSheetType] = useState<SheetType>('practice');
  const [paperId, savePaperId] = usePaperId();
  const { image, hasFailed, loadImage, exportView } = useCardImage(cardId);
  const preparedSheet = usePrintSheet({ cardId, sheetType, paperId, cardImage: image });
  const hasPages = preparedSheet !== undefined && preparedSheet.sheet.pageCount > 0;

  function selectSheetType(selectedType: SheetType): void {
    setSheetType(selectedType);
    if (selectedType === 'card') void loadImage();
  }

  function renderStatus(): ReactNode {
    if (preparedSheet) return <NoKoreanState />;
    return hasFailed ? <CardImageFailure onRetry={loadImage} /> : <LoadingView />;
  }

  return (
    <>
      <Screen
        isScrollable={false}
        header={
          <ScreenHeader
            title={t('print.title')}
            trailing={paperId && <PaperPicker selectedId={paperId} onSelect={savePaperId} />}
          />
        }
        footer={
          <PrintActions createDocument={hasPages ? preparedSheet.createDocument : undefined} />
        }
      >
        <SegmentedControl
          segments={SHEET_TYPES.map((value) => ({ value, label: t(`sheets.${value}.tab`) }))}
          selectedValue={sheetType}
          onSelect={selectSheetType}
        />
        {hasPages ? (
          <SheetPreview key={sheetType} {...preparedSheet} />
        ) : (
          <ScrollView contentContainerStyle={styles.status}>{renderStatus()}</ScrollView>
        )}
      </Screen>
      {exportView}
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1 },
});
