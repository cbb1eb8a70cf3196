import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import TextAlignCenter from 'lucide-react-native/icons/text-align-center';
import TextAlignEnd from 'lucide-react-native/icons/text-align-end';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionStrip } from './OptionStrip';
import { OptionTile } from './OptionTile';
import type { PanelProps } from './panelProps';
import { PenPicture } from './PenPicture';
import { SectionPicker } from './SectionPicker';
import { Swatch, SWATCH_INSET } from './Swatch';
import { TextStyleOptions } from './TextStyleOptions';
import { usePanelMetrics } from './usePanelMetrics';
import { Icon } from '../../../../components/Icon';
import { ltrStyle, sizes } from '../../../../theme';
import { TEXT_ALIGNMENTS, TEXT_COLOR_IDS } from '../../design/cardDesign';
import { getPaperColor, getTextColor } from '../../design/cardPalette';
import { getTextSizeSteps } from '../../text/textSize';

const SECTIONS = ['style', 'color', 'size', 'alignment'] as const;
const ALIGNMENT_ICONS = { left: TextAlignStart, center: TextAlignCenter, right: TextAlignEnd };

export function TextPanel(props: PanelProps): ReactNode {
  const { content, editor } = props;
  const { design } = content;
  const { t } = useTranslation('cardMaker');
  const { optionsHeight, iconSize } = usePanelMetrics();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('style');

  function renderColors(): ReactNode {
    return TEXT_COLOR_IDS.map((textColorId) => (
      <Swatch
        key={textColorId}
        label={t(`text.colors.${textColorId}`)}
        width={sizes.touchTarget}
        height={optionsHeight}
        isSelected={textColorId === design.textColorId}
        onPress={() => editor.setDesignFields({ textColorId })}
      >
        <PenPicture
          color={getTextColor(textColorId, getPaperColor(design))}
          height={optionsHeight - 2 * SWATCH_INSET}
        />
      </Swatch>
    ));
  }

  function renderSizes(): ReactNode {
    const { smaller, larger } = getTextSizeSteps(content);
    return [
      { label: t('actions.shrink'), icon: AArrowDown, result: smaller },
      { label: t('actions.enlarge'), icon: AArrowUp, result: larger },
    ].map(({ label, icon, result }) => (
      <OptionTile
        key={label}
        label={label}
        disabled={!result}
        onPress={() => editor.editDesign((current) => result ?? current)}
      >
        <Icon icon={icon} size={iconSize} />
      </OptionTile>
    ));
  }

  function renderAlignments(): ReactNode {
    return TEXT_ALIGNMENTS.map((textAlignment) => (
      <OptionTile
        key={textAlignment}
        label={t(`text.alignments.${textAlignment}`)}
        isSelected={textAlignment === design.textAlignment}
        onPress={() => editor.setDesignFields({ textAlignment })}
      >
        <Icon icon={ALIGNMENT_ICONS[textAlignment]} size={iconSize} />
      </OptionTile>
    ));
  }

  return (
    <>
      <SectionPicker
        values={SECTIONS}
        selectedValue={section}
        getLabel={(value) => t(`text.sections.${value}`)}
        onSelect={setSection}
      />
      {section === 'style' && <TextStyleOptions {...props} />}
      {section === 'color' && (
        <OptionStrip initialIndex={TEXT_COLOR_IDS.indexOf(design.textColorId)}>
          {renderColors()}
        </OptionStrip>
      )}
      {section === 'size' && <OptionStrip>{renderSizes()}</OptionStrip>}
      {section === 'alignment' && (
        <View style={[ltrStyle, { height: optionsHeight }]}>
          <OptionStrip>{renderAlignments()}</OptionStrip>
        </View>
      )}
    </>
  );
}
