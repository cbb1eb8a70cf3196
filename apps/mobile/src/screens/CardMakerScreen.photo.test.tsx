import { act, screen } from '@testing-library/react-native';

import { PHOTO_DESIGN, PHOTO_FILE_NAME } from '../../test/cardMakerFixtures';
import { renderCardMaker } from '../../test/renderCardMaker';
import { getCardDirectory } from '../features/cards/cardDocument';

const DENIED_MESSAGE = 'Ttobak can’t open your photos. Allow photo access in Settings to add one.';

async function renderPhotoTab({ permission = 'granted', ...options } = {}) {
  const result = await renderCardMaker(options);
  const { services } = result.app;
  services.photoPicker.setPermission(permission);
  await result.pressControl('tab', 'Photo');
  const listPhotoFiles = async () =>
    (await services.fileStorage.listDirectory(getCardDirectory(result.cardId))).filter((name) =>
      name.endsWith('.jpg'),
    );
  return { ...result, services, listPhotoFiles };
}

it('acceptance check 9: the Photo tab explains a denied permission and offers Open Settings', async () => {
  await renderPhotoTab({ permission: 'denied' });

  expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('opens the system settings', async () => {
  const { services, pressControl } = await renderPhotoTab({ permission: 'denied' });

  await pressControl('button', 'Open Settings');

  expect(services.system.openSettingsCount).toBe(1);
});

it('checks the permission again on return to the app', async () => {
  const { services } = await renderPhotoTab({ permission: 'denied' });

  services.photoPicker.setPermission('granted');
  await act(async () => services.system.setForeground(true));

  expect(screen.getByRole('button', { name: 'Choose a photo' })).toBeOnTheScreen();
});

it('explains a permission that the user denies at the prompt', async () => {
  const { services, pressControl } = await renderPhotoTab({ permission: 'undetermined' });
  services.photoPicker.setPermissionAnswer('denied');

  await pressControl('button', 'Choose a photo');

  expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
});

it('explains a denied permission when the user replaces a photo', async () => {
  const { pressControl } = await renderPhotoTab({ permission: 'denied', design: PHOTO_DESIGN });

  await pressControl('button', 'Replace');

  expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
});

it("copies a picked photo to the card's directory", async () => {
  const { pressControl, readDesign, listPhotoFiles } = await renderPhotoTab();

  await pressControl('button', 'Choose a photo');

  expect(await listPhotoFiles()).toEqual([(await readDesign()).photoUri]);
});

it('opens the crop screen after a pick', async () => {
  const { pressControl } = await renderPhotoTab();

  await pressControl('button', 'Choose a photo');

  expect(screen.getByRole('heading', { name: 'Crop photo' })).toBeOnTheScreen();
});

it('changes nothing when the pick is cancelled', async () => {
  const { services, pressControl, readDesign } = await renderPhotoTab({ design: PHOTO_DESIGN });
  services.photoPicker.setNextPhoto(null);

  await pressControl('button', 'Replace');

  expect(await readDesign()).toEqual(PHOTO_DESIGN);
});

it('reports a photo that cannot be read', async () => {
  const { services, pressControl } = await renderPhotoTab();
  services.photoPicker.setNextPhoto(new Error('Decoding failed'));

  await pressControl('button', 'Choose a photo');

  expect(screen.getByText(/That photo couldn’t be added/)).toBeOnTheScreen();
});

it('reports a missing photo file', async () => {
  await renderPhotoTab({ design: PHOTO_DESIGN, isPhotoMissing: true });

  expect(screen.getByText(/photo is no longer on your phone/)).toBeOnTheScreen();
});

it('changes the frame', async () => {
  const { pressControl, readDesign } = await renderPhotoTab({ design: PHOTO_DESIGN });

  await pressControl('radio', 'Arch');

  expect((await readDesign()).photoFrameId).toBe('arch');
});

it('brings a removed photo back on Undo', async () => {
  const { pressControl } = await renderPhotoTab({ design: PHOTO_DESIGN });
  await pressControl('button', 'Remove');

  await pressControl('button', 'Undo');

  expect(screen.getByRole('img', { name: 'Your photo' })).toBeOnTheScreen();
});

it('keeps the file of a replaced photo while Undo can reach it', async () => {
  const { pressControl, listPhotoFiles } = await renderPhotoTab({ design: PHOTO_DESIGN });

  await pressControl('button', 'Replace');

  expect(await listPhotoFiles()).toContain(PHOTO_FILE_NAME);
});

it('deletes the file of a removed photo when the editor closes', async () => {
  const { pressControl, listPhotoFiles } = await renderPhotoTab({ design: PHOTO_DESIGN });
  await pressControl('button', 'Remove');

  await pressControl('button', 'Back');

  expect(await listPhotoFiles()).toEqual([]);
});

it('keeps the file of a removed photo if the removal could not be stored', async () => {
  const { services, pressControl, listPhotoFiles } = await renderPhotoTab({ design: PHOTO_DESIGN });
  services.fileStorage.setFull(true);
  await pressControl('button', 'Remove');

  await pressControl('button', 'Back');

  expect(await listPhotoFiles()).toEqual([PHOTO_FILE_NAME]);
});
