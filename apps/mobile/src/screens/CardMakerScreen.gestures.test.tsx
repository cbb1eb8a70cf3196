import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { createCardWithCells, createInk, createStickerDesign } from '../../test/cardMakerFixtures';
import { createTestApp, flushPromises } from '../../test/renderApp';
import {
  addDesignedCard,
  performGesture,
  renderCardMaker,
  startGesture,
} from '../../test/renderCardMaker';
import { AppShell } from '../bootstrap/AppShell';

// Before it is measured, the stage shows a portrait card at 300 × 375 points around this point.
const CARD_CENTER = { x: 195, y: 199.5 };

const renderSingleSticker = () => renderCardMaker({ design: createStickerDesign(1) });

it('selects the sticker under a tap', async () => {
  await renderSingleSticker();

  await performGesture('card-tap', CARD_CENTER);

  expect(screen.getByRole('img', { name: 'Sticker: Heart' })).toBeSelected();
});

it('clears the selection on a tap beside the card', async () => {
  await renderSingleSticker();
  await performGesture('card-tap', CARD_CENTER);

  await performGesture('card-tap', { x: 5, y: 5 });

  expect(screen.queryByRole('button', { name: 'Resize' })).not.toBeOnTheScreen();
});

it('drags, pinches and rotates a sticker at once', async () => {
  const { readDesign } = await renderSingleSticker();

  const pan = await startGesture('card-pan', CARD_CENTER);
  const pinch = await startGesture('card-pinch', { focalX: 250, focalY: 250 });
  const rotation = await startGesture('card-rotation', { anchorX: 250, anchorY: 250 });
  await pan.updateGesture({ translationX: 60, translationY: -75 });
  await pinch.updateGesture({ scale: 2 });
  await rotation.updateGesture({ rotation: Math.PI / 6 });
  for (const gesture of [pinch, rotation, pan]) await gesture.endGesture();

  expect((await readDesign()).stickers[0]).toMatchObject({
    x: 0.7,
    y: 0.3,
    scale: 0.4,
    rotation: 30,
  });
});

it('resizes and rotates a sticker with its handle', async () => {
  const { readDesign } = await renderSingleSticker();
  await performGesture('card-tap', CARD_CENTER);

  // The handle moves from (36, 36) to (-72, 72), relative to the sticker's centre.
  await performGesture('card-handle', {}, { translationX: -108, translationY: 36 });

  expect((await readDesign()).stickers[0]).toMatchObject({ scale: 0.4, rotation: 90 });
});

it('snaps a sticker to the centre line', async () => {
  const { readDesign } = await renderSingleSticker();

  await performGesture('card-pan', CARD_CENTER, { translationX: 4, translationY: 75 });

  expect((await readDesign()).stickers[0]).toMatchObject({ x: 0.5, y: 0.7 });
});

it('keeps a sticker on the card', async () => {
  const { readDesign } = await renderSingleSticker();

  await performGesture('card-pan', CARD_CENTER, { translationX: 900, translationY: -900 });

  expect((await readDesign()).stickers[0]).toMatchObject({ x: 0.97, y: 0.024 });
});

it('moves the text box', async () => {
  const { readDesign } = await renderCardMaker();

  await performGesture('card-pan', CARD_CENTER, { translationX: 0, translationY: -75 });

  expect((await readDesign()).textBox.y).toBe(0.415);
});

it('renders nothing per move with 50 stickers and 300 ink cells', async () => {
  const app = await createTestApp();
  const card = createCardWithCells(300);
  const design = { ...createStickerDesign(50), textMode: 'ink' };
  const cardId = await addDesignedCard(app, { card, design, ink: createInk(card) });
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <AppShell
        stores={app}
        initialNavigationState={{ routes: [{ name: 'CardMaker', params: { cardId } }] }}
      />
    </Profiler>,
  );
  await flushPromises();
  const pan = await startGesture('card-pan', CARD_CENTER);
  onRender.mockClear();

  for (let step = 1; step <= 20; step += 1) {
    await pan.updateGesture({ translationX: 3 * step, translationY: 0 });
  }
  const renderCount = onRender.mock.calls.length;
  await pan.endGesture();

  expect(renderCount).toBe(0);
  expect((await app.cards.exportCard(cardId)).documents.design.stickers[0].x).toBe(0.7);
});
