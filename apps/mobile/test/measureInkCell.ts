// Run with: node --jitless --require tsx/cjs apps/mobile/test/measureInkCell.ts
import { createCardWithCells, createHandwriting, createInk } from './cardMakerFixtures';
import { TEMPLATES } from '../src/features/card-maker/design/templates';
import { getInkCells, INK_DOCUMENT, setInkCells } from '../src/features/card-maker/ink/cardInk';
import { getWritableCharacters, parseLetter } from '../src/features/card-maker/text/cardLetter';
import { getLineInkPath, layOutTextBox } from '../src/features/card-maker/text/textLayout';

const RUN_COUNT = 21;

const card = createCardWithCells(310);
const letter = parseLetter(card);
const ink = createInk(card, 300);
const inkJson = JSON.stringify(ink);
const { index, text } = getWritableCharacters(letter)[300];
const newCell = new Map([[index, createHandwriting(text)]]);

function createPaths(document: typeof ink) {
  return layOutTextBox(TEMPLATES.cake, letter, getInkCells(document, letter)).lines.map(
    getLineInkPath,
  );
}

function printMedianCpuTime(name: string, run: () => unknown) {
  const durationsMs = Array.from({ length: RUN_COUNT }, () => {
    const start = process.cpuUsage();
    run();
    const { user, system } = process.cpuUsage(start);
    return (user + system) / 1000;
  }).sort((first, second) => first - second);
  console.log(`${name}: ${durationsMs[(RUN_COUNT - 1) / 2].toFixed(1)} ms`);
}

printMedianCpuTime('Add one cell to 300', () => createPaths(setInkCells(ink, letter, newCell)));
printMedianCpuTime(`Serialize ${inkJson.length} bytes`, () => JSON.stringify(ink));
printMedianCpuTime('Load 300 cells', () =>
  createPaths(INK_DOCUMENT.schema.parse(JSON.parse(inkJson))),
);
