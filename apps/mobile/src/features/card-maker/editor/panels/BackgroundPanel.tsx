import Ban from 'lucide-react-native/icons/ban';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionStrip } from './OptionStrip';
import { OptionTile } from './OptionTile';
import type { PanelProps } from './panelProps';
import { PaperSample } from './PaperSample';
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

const SECTIONS = ['patterns', 'colors', 'paper'] as const;
/** A preview shows part of a larger card, so that motifs stay recognizable. */
const PATTERN_ZOOM = 2;

export function BackgroundPanel({ content: { design }, editor }: PanelProps): ReactNode {
  const { t } = useTranslation(['cardMaker', 'backgrounds']);
  const { rowCount, swatchSize, previewSize, iconSize } = usePanelMetrics();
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

  function renderBackgrounds(backgroundIds: readonly BackgroundId[]): ReactNode {
    return (
      <OptionStrip rowCount={rowCount} initialIndex={backgroundIds.indexOf(design.backgroundId)}>
        {backgroundIds.map(renderBackground)}
      </OptionStrip>
    );
  }

  function renderPaper(paperId: PaperId): ReactNode {
    return (
      <OptionTile
        key={paperId}
        label={t(`papers.${paperId}`)}
        isSelected={paperId === design.paperId}
        onPress={() => editor.setDesignFields({ paperId })}
      >
        {paperId === 'none' ? (
          <Icon icon={Ban} color="textMuted" size={iconSize} />
        ) : (
          <PaperSample paperId={paperId} backgroundId={design.backgroundId} size={previewSize} />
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
      {section === 'patterns' && renderBackgrounds(PATTERN_BACKGROUND_IDS)}
      {section === 'colors' && renderBackgrounds(SOLID_BACKGROUND_IDS)}
      {section === 'paper' && (
        <OptionStrip initialIndex={PAPER_IDS.indexOf(design.paperId)}>
          {PAPER_IDS.map(renderPaper)}
        </OptionStrip>
      )}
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
