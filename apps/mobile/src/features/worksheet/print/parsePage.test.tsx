import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SvgAst, TSpan } from 'react-native-svg';

import { parsePage } from './parsePage';
import { PAPER_SIZES } from '../sheets/paper';
import { renderSvg, renderText } from '../sheets/svg';

function renderSpan(text) {
  const svg = renderSvg(PAPER_SIZES.a4, [renderText(text, { x: 0, y: 0, fontSize: 4 })]);
  render(<SvgAst ast={parsePage(svg)} />);
  return screen.UNSAFE_getByType(TSpan);
}

it.each(['<b>A&B</b>', '"Mia"', '&lt;3'])('shows the text %s as typed', (text) => {
  expect(renderSpan(text).props.children).toBe(text);
});

it('requests system shaping for Arabic on Android only', () => {
  expect('inlineSize' in renderSpan('مريم').props).toBe(Platform.OS === 'android');
});
