import {
  dragCorner,
  findLayersAt,
  getDragTarget,
  getHandlePosition,
  getTapTargetId,
} from './stageGeometry';

const STAGE = { width: 400, height: 500, card: { left: 0, top: 0, width: 400, height: 500 } };

function createLayer(id, frame = {}) {
  return { id, frame: { x: 0.5, y: 0.5, width: 0.5, height: 0.5, rotation: 0, ...frame } };
}

const [text, backSticker, frontSticker] = ['text', 0, 1].map((id) => createLayer(id));

it('finds touched layers from front to back', () => {
  expect(findLayersAt([text, frontSticker], { x: 200, y: 200 }, STAGE)).toEqual([
    frontSticker,
    text,
  ]);
});

it('follows the rotation of a layer when it tests a touch', () => {
  const layer = createLayer('photo', { height: 0.15, rotation: 90 });

  expect(findLayersAt([layer], { x: 200, y: 290 }, STAGE)).toEqual([layer]);
});

it('gives a tiny sticker a full touch target', () => {
  const layer = createLayer(0, { width: 0.01, height: 0.01 });

  expect(findLayersAt([layer], { x: 223, y: 200 }, STAGE)).toEqual([layer]);
});

it('selects the sticker behind on a repeated tap', () => {
  expect(getTapTargetId([frontSticker, backSticker, text], frontSticker.id)).toBe(backSticker.id);
});

it('drags a selected sticker from under another', () => {
  expect(getDragTarget([frontSticker, backSticker], backSticker, 1)).toBe(backSticker);
});

it('drags a sticker that lies on the selected text', () => {
  expect(getDragTarget([frontSticker, text], text, 1)).toBe(frontSticker);
});

it('pinches the selected sticker when the fingers land beside it', () => {
  expect(getDragTarget([text], frontSticker, 2)).toBe(frontSticker);
});

it('keeps a whole handle inside the stage', () => {
  const { frame } = createLayer(0, { x: 0.97, y: 0.03 });

  expect(getHandlePosition(frame, { x: 1, y: -1 }, STAGE)).toEqual({ x: 376, y: 24 });
});

it('changes the sides of the text box separately', () => {
  const frame = dragCorner(text, { x: 0.75, y: 0.75 }, { x: 0.875, y: 0.625 });

  expect(frame).toMatchObject({ width: 0.75, height: 0.25, rotation: 0 });
});
