import { PAPER_SIZES } from './paper';
import { createPracticeSheet } from './practiceSheet';
import { createPrintDocument } from './printDocument';
import { createSheetContext } from '../testing/samples';

const SHEET = {
  paper: PAPER_SIZES.letter,
  pageCount: 2,
  renderPage: (pageIndex) => `<svg>${pageIndex}</svg>`,
};

it('has one section per page', () => {
  const { html } = createPrintDocument(SHEET, 'Card', 'en');

  expect(html).toContain(
    '<body><section><svg>0</svg></section><section><svg>1</svg></section></body>',
  );
});

it('gives the page size in points', () => {
  const { pageWidth, pageHeight } = createPrintDocument(SHEET, 'Card', 'en');

  expect([pageWidth, pageHeight]).toEqual([612, 792]);
});

it("escapes markup in the card's title", () => {
  const cardTitle = '</title><b>A&B</b>';
  const sheet = createPracticeSheet('늘', createSheetContext({ cardTitle }));

  const { html } = createPrintDocument(sheet, cardTitle, 'en');

  expect(html).not.toContain('<b>');
  expect(html).toContain('&lt;/title&gt;&lt;b&gt;A&amp;B&lt;/b&gt;');
});
