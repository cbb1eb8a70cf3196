import { TRACING_COLOR } from './glyphs';
import { PAPER_SIZES } from './paper';
import { renderPages } from './sheet';
import { createTracingSheet } from './tracingSheet';
import { isSyllable } from '../../../hangul';
import { parseLetter } from '../../card-maker/text/cardLetter';
import { OCCASIONS } from '../../cards/card';
import { createLetterFields, getSampleMessage } from '../testing/samples';
import { getDefinedGlyphs, getDrawnGlyphs, getTexts } from '../testing/svgQueries';

function renderLetter(fields, occasion = 'birthday') {
  return renderPages(createTracingSheet(parseLetter(fields), occasion, PAPER_SIZES.a4)).join('');
}

it('draws every syllable of the message in faint strokes', () => {
  const message = getSampleMessage(300);

  const svg = renderLetter(createLetterFields(message));

  expect(getDrawnGlyphs(svg, TRACING_COLOR)).toEqual([...message].filter(isSyllable));
});

it('defines a repeated syllable once', () => {
  expect(getDefinedGlyphs(renderLetter(createLetterFields('정말 정말')))).toEqual(['정', '말']);
});

it.each(['Zoë', 'نور الهدى', '<b>A&B</b>'])('prints the name %s as one text', (senderName) => {
  const svg = renderLetter(createLetterFields('사랑해요', { senderName }));

  expect(getTexts(svg)).toEqual([senderName]);
});

it('has different letter paper for each occasion', () => {
  const pages = OCCASIONS.map((occasion) => renderLetter(createLetterFields('늘'), occasion));

  expect(new Set(pages).size).toBe(OCCASIONS.length);
});
