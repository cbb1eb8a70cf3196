import Ban from 'lucide-react-native/icons/ban';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionStrip } from './OptionStrip';
import { OptionTile } from './OptionTile';
import type { PanelProps } from './panelProps';
import { SectionPicker } from './SectionPicker';
import { Swatch, SWATCH_INSET } from './Swatch';
import { usePanelMetrics } from './usePanelMetrics';
import { Icon } from '../../../../components/Icon';
import { colors, ltrStyle, sizes } from '../../../../theme';
import {
  type BackgroundId,
  PATTERN_BACKGROUND_IDS,
  SOLID_BACKGROUND_IDS,
} from '../../backgrounds/backgroundCatalog';
import { CardBackground } from '../../backgrounds/CardBackground';
import { PAPER_IDS, type PaperId } from '../../design/cardDesign';
import { LetterPaper } from '../../renderer/LetterPaper';

const SECTIONS = ['patterns', 'colors', 'paper'] as const;
/** A preview shows part of a larger card, so that motifs and edges stay recognizable. */
const PATTERN_ZOOM = 2;
const PAPER_ZOOM = 3;

export function BackgroundPanel({ content: { design }, editor }: PanelProps): ReactNode {
  const { t } = useTranslation(['cardMaker', 'backgrounds']);
  const { rowCount, swatchSize, previewSize } = usePanelMetrics();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('patterns');

  function renderBackground(backgroundId: BackgroundId): ReactNode {
    const side = swatchSize - SWATCH_INSET;
    return (
      <Swatch
        key={backgroundId}
        label={t(`backgrounds:${backgroundId}`)}
        width={swatchSize}
        height={swatchSize}
        isSelected={backgroundId === design.backgroundId}
        onPress={() => editor.setDesignFields({ backgroundId })}
      >
        <View style={[ltrStyle, styles.sample, { width: side, height: side }]}>
          <CardBackground
            backgroundId={backgroundId}
            width={side * PATTERN_ZOOM}
            height={side * PATTERN_ZOOM}
          />
        </View>
      </Swatch>
    );
  }

  function renderPaper(paperId: PaperId): ReactNode {
    const side = previewSize * 0.85;
    return (
      <OptionTile
        key={paperId}
        label={t(`papers.${paperId}`)}
        isSelected={paperId === design.paperId}
        onPress={() => editor.setDesignFields({ paperId })}
      >
        {paperId === 'none' ? (
          <Icon icon={Ban} color="textMuted" size={28} />
        ) : (
          <View style={[ltrStyle, { width: side, height: side }]}>
            <LetterPaper
              paperId={paperId}
              backgroundId={design.backgroundId}
              width={side}
              height={side}
              cardWidth={side * PAPER_ZOOM}
              lineColor={colors.text}
              ruleOffsets={paperId === 'ruled' ? [0.3 * side, 0.5 * side, 0.7 * side] : []}
            />
          </View>
        )}
      </OptionTile>
    );
  }

  return (
    <>
      <SectionPicker
        values={SECTIONS}
        selectedValue={section}
        getLabel={(value) => t(`backgroundSections.${value}`)}
        onSelect={setSection}
      />
      <OptionStrip key={section} rowCount={section === 'paper' ? 1 : rowCount}>
        {section === 'patterns' && PATTERN_BACKGROUND_IDS.map(renderBackground)}
        {section === 'colors' && SOLID_BACKGROUND_IDS.map(renderBackground)}
        {section === 'paper' && PAPER_IDS.map(renderPaper)}
      </OptionStrip>
    </>
  );
}

const styles = StyleSheet.create({
  sample: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outlineMuted,
    borderRadius: sizes.radiusSmall,
  },
});
