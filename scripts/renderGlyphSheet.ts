// Renders stroke guides beside a printed font: npm run glyph-sheet -- <characters>
// Without characters, the sheet shows the 51 jamo.
import { chromium } from '@playwright/test';
import { parseArgs } from 'node:util';

import { ALL_JAMO, getGuideStrokes, getPenWidth, hasGuide } from '../apps/mobile/src/hangul';
import { getChromiumPath } from '../e2e/support/environment';

const CELL_SIZE = 120;
const PAIRS_PER_ROW = 7;
const RUNNING_TEXT_SIZE = 44;

const STYLE = `
  body { margin: 0; color: #222; font-family: 'Noto Sans CJK KR', sans-serif; }
  section { display: flex; flex-wrap: wrap; }
  svg { width: 1em; height: 1em; fill: none; stroke: currentColor; }
  path { stroke-linecap: round; stroke-linejoin: round; }
  .pairs { font-size: ${CELL_SIZE}px; }
  .pairs svg { outline: 1px solid #ddd; }
  .pairs span { width: ${CELL_SIZE}px; font-size: 0.9em; line-height: 1; text-align: center; color: #9ab; }
  .running-text { font-size: ${RUNNING_TEXT_SIZE}px; padding: 0.4em; row-gap: 0.3em; }
`;

function renderGuide(character: string): string {
  const paths = getGuideStrokes(character).map(({ path }) => `<path d="${path}"/>`);
  return `<svg viewBox="0 0 1 1" stroke-width="${getPenWidth(character)}">${paths.join('')}</svg>`;
}

function renderSheet(characters: readonly string[]): string {
  const pairs = characters.map((character) => `${renderGuide(character)}<span>${character}</span>`);
  return `<!doctype html><html lang="ko"><style>${STYLE}</style>
    <section class="pairs">${pairs.join('')}</section>
    <section class="running-text">${characters.map(renderGuide).join('')}</section></html>`;
}

async function saveScreenshot(html: string, outputPath: string): Promise<void> {
  const browser = await chromium.launch({ executablePath: getChromiumPath() });
  try {
    const viewport = { width: 2 * CELL_SIZE * PAIRS_PER_ROW, height: CELL_SIZE };
    const page = await browser.newPage({ viewport });
    await page.setContent(html);
    await page.screenshot({ path: outputPath, fullPage: true });
  } finally {
    await browser.close();
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string', default: 'output/glyph-sheet.png' } },
  });
  const text = positionals.join('').normalize('NFC');
  const characters = text === '' ? ALL_JAMO : [...text].filter(hasGuide);
  if (characters.length === 0) throw new Error(`characters has no Hangul: "${text}"`);
  await saveScreenshot(renderSheet(characters), values.output);
  console.log(`Wrote ${characters.length} characters to ${values.output}`);
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
