import { renderElement } from './markup';
import { formatTransform } from './svg';
import { getGuideStrokes, getPenWidth } from '../../../hangul';
import { colors } from '../../../theme/colors';

/** The square of a glyph, by its top left corner. */
interface GlyphStyle {
  x: number;
  y: number;
  size: number;
  color: string;
}

/** Dark enough for a monochrome printer, and light enough to disappear under a pen. */
export const TRACING_COLOR = colors.outlineMuted;

/** Pages of one document can repeat an id. That is safe, because their definitions are equal. */
function getGlyphId(character: string): string {
  return `glyph-${character.charCodeAt(0).toString(16)}`;
}

/** Defines the strokes of each distinct character once, for renderGlyph to refer to. */
export function defineGlyphs(characters: string[]): string {
  const paths = [...new Set(characters)].map((character) =>
    renderElement('path', {
      id: getGlyphId(character),
      d: getGuideStrokes(character)
        .map(({ path }) => path)
        .join(''),
      fill: 'none',
      'stroke-width': getPenWidth(character),
      'stroke-linecap': 'round',
      'stroke-linejoin': 'round',
    }),
  );
  return renderElement('defs', {}, paths);
}

export function renderGlyph(character: string, { x, y, size, color }: GlyphStyle): string {
  return renderElement('use', {
    href: `#${getGlyphId(character)}`,
    transform: formatTransform(x, y, size),
    stroke: color,
  });
}
