import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import type { BackgroundId } from './backgroundCatalog';
import { CardBackground } from './CardBackground';

function renderPaths(backgroundId: BackgroundId, width: number, height: number): string[] {
  render(<CardBackground backgroundId={backgroundId} width={width} height={height} />);
  return screen.UNSAFE_queryAllByType(Path).map((element) => element.props.d);
}

it('draws the same pattern in a thumbnail and in an export', () => {
  const thumbnailPaths = renderPaths('airmail', 64, 114);
  const exportPaths = renderPaths('airmail', 1080, 1920);

  expect(thumbnailPaths).not.toEqual([]);
  expect(thumbnailPaths).toEqual(exportPaths);
});

it('draws no path for a solid colour', () => {
  expect(renderPaths('navy', 64, 80)).toEqual([]);
});

it('draws no pattern at a width of 0', () => {
  expect(renderPaths('hearts', 0, 80)).toEqual([]);
});
