import { fireEvent, screen } from '@testing-library/react-native';

import { PHOTO_DESIGN } from '../../test/cardMakerFixtures';
import { performGesture, renderCardMaker } from '../../test/renderCardMaker';

/** The photo is 800 × 600 pixels. Its centred square fills an opening of 300 points. */
async function renderCropScreen() {
  const { pressControl, readDesign } = await renderCardMaker({ design: PHOTO_DESIGN });
  await pressControl('tab', 'Photo');
  await pressControl('button', 'Crop');
  return { pressControl, readCrop: async () => (await readDesign()).photoCrop };
}

it('pans the photo', async () => {
  const { pressControl, readCrop } = await renderCropScreen();

  await performGesture('crop-pan', {}, { translationX: 30, translationY: 0 });
  await pressControl('button', 'Done');

  expect(await readCrop()).toEqual({ x: 40, y: 0, w: 600, h: 600 });
});

it('zooms around the fingers', async () => {
  const { pressControl, readCrop } = await renderCropScreen();

  await performGesture('crop-pinch', { focalX: 24, focalY: 24 }, { scale: 2 });
  await pressControl('button', 'Done');

  expect(await readCrop()).toEqual({ x: 100, y: 0, w: 300, h: 300 });
});

it('zooms with a button', async () => {
  const { pressControl, readCrop } = await renderCropScreen();

  await pressControl('button', 'Zoom in');
  await pressControl('button', 'Done');

  expect(await readCrop()).toEqual({ x: 160, y: 60, w: 480, h: 480 });
});

it('pans with an accessibility action', async () => {
  const { pressControl, readCrop } = await renderCropScreen();

  fireEvent(screen.getByRole('img', { name: 'Your photo' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveLeft' },
  });
  await pressControl('button', 'Done');

  expect(await readCrop()).toMatchObject({ x: 160 });
});

it('changes the shape', async () => {
  const { pressControl, readCrop } = await renderCropScreen();

  await pressControl('radio', 'Tall');
  await pressControl('button', 'Done');

  expect(await readCrop()).toEqual({ x: 175, y: 0, w: 450, h: 600 });
});

it('discards the changes on Close', async () => {
  const { pressControl, readCrop } = await renderCropScreen();

  await pressControl('button', 'Zoom in');
  await pressControl('button', 'Close');

  expect(await readCrop()).toEqual(PHOTO_DESIGN.photoCrop);
});
