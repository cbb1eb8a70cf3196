import { act, fireEvent, screen } from '@testing-library/react-native';

import { createInk, createStickerDesign, SHORT_CARD } from '../../test/cardMakerFixtures';
import { flushPromises, renderApp, restartApp } from '../../test/renderApp';
import { renderCardMaker } from '../../test/renderCardMaker';
import { TEMPLATES } from '../features/card-maker/design/templates';
import { getDocumentPath } from '../features/cards/cardDocument';

const LIMIT_MESSAGE = 'A card holds up to 50 stickers. Remove one to add another.';

function performAccessibilityAction(name, actionName) {
  fireEvent(screen.getAllByRole('img', { name })[0], 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

it("starts from the template of the card's occasion", async () => {
  await renderCardMaker({ card: { ...SHORT_CARD, occasion: 'concert' } });

  expect(screen.getByRole('img', { name: 'Sticker: Light stick' })).toBeOnTheScreen();
});

it('stores nothing when a card is only opened', async () => {
  const { readDesign, readInk } = await renderCardMaker();

  expect([await readDesign(), await readInk()]).toEqual([null, null]);
});

it('reads the letter to screen readers in Korean', async () => {
  await renderCardMaker();

  expect(screen.getByRole('img', { name: /^하늘 님께.*미아 드림$/s })).toHaveProp(
    'accessibilityLanguage',
    'ko',
  );
});

it.each([
  ['Layout', ['Story'], { format: 'story' }],
  ['Background', ['Clouds'], { backgroundId: 'clouds' }],
  ['Background', ['Colours', 'Navy'], { backgroundId: 'navy' }],
  ['Background', ['Letter paper', 'Lined'], { paperId: 'ruled' }],
  ['Text', ['Marker'], { fontId: 'poor-story' }],
  ['Text', ['Colour', 'Blue'], { textColorId: 'blue' }],
  ['Text', ['Align', 'Centre'], { textAlignment: 'center' }],
])('autosaves the choice %s → %j', async (tabName, optionNames, expected) => {
  const { pressControl, readDesign } = await renderCardMaker();

  await pressControl('tab', tabName);
  for (const name of optionNames) await pressControl('radio', name);

  expect(await readDesign()).toEqual({ ...TEMPLATES.cake, ...expected });
});

it('applies a template', async () => {
  const { pressControl, readDesign } = await renderCardMaker();

  await pressControl('tab', 'Layout');
  await pressControl('button', 'Starlight');

  expect(await readDesign()).toEqual(TEMPLATES.starlight);
});

it('makes the text smaller', async () => {
  const { pressControl, readDesign } = await renderCardMaker();

  await pressControl('tab', 'Text');
  await pressControl('radio', 'Size');
  await pressControl('button', 'Smaller');

  expect((await readDesign()).textBox.size).toBeLessThan(TEMPLATES.cake.textBox.size);
});

it('keeps an added sticker after a restart', async () => {
  const { app, cardId, pressControl } = await renderCardMaker();
  await pressControl('button', 'Ribbon bow');

  await renderApp(await restartApp(app), 'CardMaker', { cardId });

  expect(screen.getByRole('img', { name: 'Sticker: Ribbon bow' })).toBeOnTheScreen();
});

it.each([
  ['Remove from card', 0],
  ['Duplicate', 2],
  ['Undo', 0],
])('applies %s to a sticker that was just added', async (buttonName, expectedCount) => {
  const { pressControl } = await renderCardMaker();
  await pressControl('button', 'Ribbon bow');

  await pressControl('button', buttonName);

  expect(screen.queryAllByRole('img', { name: 'Sticker: Ribbon bow' })).toHaveLength(expectedCount);
});

it('redoes an undone edit', async () => {
  const { pressControl } = await renderCardMaker();
  await pressControl('tab', 'Layout');
  await pressControl('radio', 'Square');
  await pressControl('button', 'Undo');

  await pressControl('button', 'Redo');

  expect(screen.getByRole('radio', { name: 'Square' })).toBeChecked();
});

it.each([
  ['moveRight', { x: 0.55 }],
  ['moveUp', { y: 0.46 }],
  ['enlarge', { scale: 0.23 }],
  ['rotateLeft', { rotation: -15 }],
])('applies the accessibility action %s to a sticker', async (actionName, expected) => {
  const { readDesign } = await renderCardMaker({ design: createStickerDesign(1) });

  performAccessibilityAction('Sticker: Heart', actionName);

  expect((await readDesign()).stickers[0]).toMatchObject(expected);
});

it('states the sticker limit when it is reached', async () => {
  const { pressControl } = await renderCardMaker({ design: createStickerDesign(49) });

  await pressControl('button', 'Ribbon bow');

  expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
});

it('states the sticker limit on another tab when a duplicate would exceed it', async () => {
  const { pressControl } = await renderCardMaker({ design: createStickerDesign(50) });
  await pressControl('tab', 'Photo');

  performAccessibilityAction('Sticker: Heart', 'duplicate');

  expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
});

it('does not rewrite the ink file when a sticker moves', async () => {
  const { app, cardId } = await renderCardMaker({ ink: createInk(SHORT_CARD) });
  const getInkFile = () => app.services.fileStorage.files.get(getDocumentPath(cardId, 'ink'));
  const expected = getInkFile();

  performAccessibilityAction('Sticker: Cake', 'moveDown');
  await flushPromises();

  expect(getInkFile()).toBe(expected);
});

it('shows a backup that replaces the open card', async () => {
  const { app, cardId } = await renderCardMaker();
  const snapshot = await app.cards.exportCard(cardId);

  await act(async () =>
    app.cards.importCard({
      ...snapshot,
      documents: { ...snapshot.documents, design: TEMPLATES.lace },
    }),
  );

  expect(await screen.findByRole('img', { name: 'Sticker: Wax seal' })).toBeOnTheScreen();
});
