import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FontSample } from './FontSample';
import { OptionStrip } from './OptionStrip';
import { OptionTile } from './OptionTile';
import type { PanelProps } from './panelProps';
import { usePanelMetrics } from './usePanelMetrics';
import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { InkGlyph } from '../../../../components/ink/InkGlyph';
import { FONT_IDS } from '../../design/cardDesign';
import { useInkCells } from '../../ink/useInkCells';
import { getWritableCharacters } from '../../text/cardLetter';

/** The two fonts, the user's own handwriting, and the way to Write it out. */
export function TextStyleOptions({
  cardId,
  content: { design, letter },
  editor,
}: PanelProps): ReactNode {
  const { t } = useTranslation(['cardMaker', 'common']);
  const navigation = useNavigation();
  const { previewSize } = usePanelMetrics();
  const writtenCells = [...(useInkCells(cardId, letter)?.values() ?? [])];
  const openWriteItOut = (): void => navigation.navigate('WriteItOut', { cardId });

  function selectInkMode(): void {
    // The first stroke switches the mode, so that a card without ink keeps its font.
    if (writtenCells.length === 0) openWriteItOut();
    else editor.setDesignFields({ textMode: 'ink' });
  }

  return (
    <OptionStrip>
      {FONT_IDS.map((fontId) => (
        <OptionTile
          key={fontId}
          label={t(`text.fonts.${fontId}`)}
          isSelected={design.textMode === 'font' && fontId === design.fontId}
          onPress={() => editor.setDesignFields({ textMode: 'font', fontId })}
        >
          <FontSample fontId={fontId} size={previewSize * 0.7} />
        </OptionTile>
      ))}
      <OptionTile
        label={t('text.ownHandwriting')}
        isSelected={design.textMode === 'ink'}
        onPress={selectInkMode}
      >
        {writtenCells.length > 0 ? (
          <InkGlyph strokes={writtenCells[0]} size={previewSize * 0.8} />
        ) : (
          <Icon icon={Signature} size={previewSize * 0.55} />
        )}
      </OptionTile>
      <OptionTile label={t('text.writeItOut')} onPress={openWriteItOut}>
        <Icon icon={PenLine} color="primary" size={previewSize * 0.5} />
        <AppText variant="label" color="textMuted" allowFontScaling={false}>
          {t('common:characterCount', {
            length: writtenCells.length,
            limit: getWritableCharacters(letter).length,
          })}
        </AppText>
      </OptionTile>
    </OptionStrip>
  );
}
