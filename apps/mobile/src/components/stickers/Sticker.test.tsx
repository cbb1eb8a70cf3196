import { render, screen } from '@testing-library/react-native';
import Svg, { Path } from 'react-native-svg';

import { Sticker } from './Sticker';
import { getStickerShapes, STICKER_PACKS } from './stickerCatalog';

it.each(STICKER_PACKS.map((pack) => pack.stickerIds[0]))('draws every shape of %s', (stickerId) => {
  render(<Sticker stickerId={stickerId} size={64} />);

  const paths = screen.UNSAFE_getAllByType(Path).map((element) => element.props.d);

  expect(paths).toEqual(getStickerShapes(stickerId).map(({ path }) => path));
});

it('draws a fractional size on a whole-point canvas at the same scale', () => {
  render(<Sticker stickerId="heart" size={14.5} />);

  expect(screen.UNSAFE_getByType(Svg).props).toMatchObject({ width: 15, viewBox: '-8 -8 120 120' });
});
