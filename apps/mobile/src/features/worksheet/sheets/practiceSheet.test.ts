import { TRACING_COLOR } from './glyphs';
import { PAPER_IDS, PAPER_SIZES } from './paper';
import { createPracticeSheet } from './practiceSheet';
import { renderPages } from './sheet';
import { colors } from '../../../theme/colors';
import { createSheetContext } from '../testing/samples';
import { getDefinedGlyphs, getDrawnGlyphs, getTexts } from '../testing/svgQueries';

function renderSheet(text, overrides) {
  return renderPages(createPracticeSheet(text, createSheetContext(overrides)));
}

it('has one model per distinct syllable, in reading order', () => {
  const [page] = renderSheet('Mia 사랑 사랑해!');

  expect(getDrawnGlyphs(page, colors.text)).toEqual(['사', '랑', '해']);
});

it('has three faint copies in a row', () => {
  const [page] = renderSheet('늘');

  expect(getDrawnGlyphs(page, TRACING_COLOR)).toEqual(['늘', '늘', '늘']);
});

it('numbers every stroke of the model', () => {
  const [page] = renderSheet('늘');

  expect(getTexts(page).filter(Number)).toEqual(['1', '2', '3', '4', '5']);
});

it('prints the romanization', () => {
  const [page] = renderSheet('늘');

  expect(getTexts(page)).toContain('neul');
});

it('defines each glyph once', () => {
  const [page] = renderSheet('나나난');

  expect(getDefinedGlyphs(page)).toEqual(['나', '난', 'ㄴ', 'ㅏ']);
});

it.each(PAPER_IDS)('moves whole rows to the next page on %s', (paperId) => {
  const pages = renderSheet('가나다라마바사아자차카타파하', { paper: PAPER_SIZES[paperId] });

  expect(pages.map((page) => getDrawnGlyphs(page, colors.text).length)).toEqual([10, 4]);
});

it('aligns the title to the right in a right-to-left language', () => {
  const [page] = renderSheet('늘', { direction: 'rtl' });

  expect(page).toMatch(/<text x="196"[^>]*text-anchor="end">\u202BHandwriting practice/);
});

it('has no page for a text without a syllable', () => {
  expect(renderSheet('Hello!')).toEqual([]);
});
