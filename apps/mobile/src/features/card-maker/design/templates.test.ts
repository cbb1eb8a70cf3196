import { DESIGN_DOCUMENT, PAPER_IDS, TEXT_COLOR_IDS } from './cardDesign';
import { getPaperColor, getTextColor } from './cardPalette';
import { getTemplateIds, TEMPLATES } from './templates';
import { getContrastRatio, MIN_TEXT_CONTRAST } from '../../../theme';
import { OCCASIONS } from '../../cards/card';
import { PATTERN_BACKGROUND_IDS, SOLID_BACKGROUND_IDS } from '../backgrounds/backgroundCatalog';

it('lists two templates of its own first for each occasion', () => {
  const leadingIds = OCCASIONS.flatMap((occasion) => getTemplateIds(occasion).slice(0, 2));

  expect(new Set(leadingIds).size).toBe(2 * OCCASIONS.length);
});

it.each(Object.entries(TEMPLATES))('stores the %s template without loss', (_, template) => {
  expect(DESIGN_DOCUMENT.schema.parse(JSON.parse(JSON.stringify(template)))).toEqual(template);
});

it.each([...SOLID_BACKGROUND_IDS, ...PATTERN_BACKGROUND_IDS])(
  'keeps every text colour readable on %s, with any paper',
  (backgroundId) => {
    const ratios = PAPER_IDS.map((paperId) => getPaperColor({ backgroundId, paperId })).flatMap(
      (paperColor) =>
        TEXT_COLOR_IDS.map((colorId) =>
          getContrastRatio(getTextColor(colorId, paperColor), paperColor),
        ),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
