import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { Sticker } from './Sticker';
import { getStickerShapes, STICKER_PACKS } from './stickerCatalog';

it.each(STICKER_PACKS.map((pack) => pack.stickerIds[0]))('draws every shape of %s', (stickerId) => {
  render(<Sticker stickerId={stickerId} size={64} />);

  const paths = screen.UNSAFE_getAllByType(Path).map((element) => element.props.d);

  expect(paths).toEqual(getStickerShapes(stickerId).map(({ path }) => path));
});
