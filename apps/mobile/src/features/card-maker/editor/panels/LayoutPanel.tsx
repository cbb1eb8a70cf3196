import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionStrip } from './OptionStrip';
import type { PanelProps } from './panelProps';
import { SectionPicker } from './SectionPicker';
import { Swatch, SWATCH_INSET } from './Swatch';
import { usePanelMetrics } from './usePanelMetrics';
import { useCard } from '../../../cards/cardHooks';
import { applyTemplate } from '../../design/designEdits';
import { CARD_FORMATS, getCardHeight } from '../../design/formats';
import { getTemplateIds, type TemplateId, TEMPLATES } from '../../design/templates';
import { CardPreview } from '../../renderer/CardPreview';

/** The card's format, and the templates with the user's own letter on them. */
export function LayoutPanel({
  cardId,
  content: { design, letter },
  editor,
  editing,
}: PanelProps): ReactNode {
  const { t } = useTranslation('cardMaker');
  const { occasion } = useCard(cardId);
  const { optionsHeight, swatchSize } = usePanelMetrics();
  const previewHeight = optionsHeight - SWATCH_INSET;
  const previewWidth = previewHeight / getCardHeight('portrait');
  const previews = useMemo(
    () =>
      getTemplateIds(occasion).map((templateId) => ({
        templateId,
        preview: { design: TEMPLATES[templateId], letter, inkCells: null, photo: null },
      })),
    [occasion, letter],
  );

  function selectTemplate(templateId: TemplateId): void {
    editing.selectLayer(null);
    editor.editDesign((current) => applyTemplate(current, templateId));
  }

  return (
    <>
      <SectionPicker
        values={CARD_FORMATS}
        selectedValue={design.format}
        getLabel={(format) => t(`formats.${format}`)}
        onSelect={(format) => editor.setDesignFields({ format })}
      />
      <OptionStrip>
        {previews.map(({ templateId, preview }) => (
          <Swatch
            key={templateId}
            label={t(`templates.${templateId}`)}
            width={Math.max(swatchSize, previewWidth + SWATCH_INSET)}
            height={optionsHeight}
            onPress={() => selectTemplate(templateId)}
          >
            <CardPreview content={preview} width={previewWidth} height={previewHeight} />
          </Swatch>
        ))}
      </OptionStrip>
    </>
  );
}
