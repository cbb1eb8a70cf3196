import { CARD_PRINT_SIZES, createCardSheet } from './cardSheet';
import { CARD_FORMATS, FORMAT_PIXEL_SIZES } from '../../card-maker/design/formats';
import { createSheetContext } from '../testing/samples';
import { getTexts } from '../testing/svgQueries';

function renderPhotocard() {
  return createCardSheet({ uri: 'card.png', format: 'photocard' }, createSheetContext()).renderPage(
    0,
  );
}

it('draws a photocard at 55 × 85 mm', () => {
  expect(renderPhotocard()).toContain('<image href="card.png" width="55" height="85"/>');
});

it('states the size of the card', () => {
  expect(getTexts(renderPhotocard())).toContain('Cut along the marks for a 55 × 85 mm card.');
});

it('has two cut marks outside each corner', () => {
  const verticalMarks = 'M0 -9v7M0 87v7M55 -9v7M55 87v7';
  const horizontalMarks = 'M-9 0h7M57 0h7M-9 85h7M57 85h7';

  expect(renderPhotocard()).toContain(verticalMarks + horizontalMarks);
});

it.each(CARD_FORMATS)('prints the %s format with the aspect ratio of its PNG', (format) => {
  const getAspectRatio = ({ width, height }) => width / height;

  expect(getAspectRatio(CARD_PRINT_SIZES[format])).toBeCloseTo(
    getAspectRatio(FORMAT_PIXEL_SIZES[format]),
    5,
  );
});
