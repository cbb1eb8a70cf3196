import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createInk, PHOTO_DESIGN, SHORT_CARD } from '../../test/cardMakerFixtures';
import { renderCardMaker } from '../../test/renderCardMaker';
import { TEMPLATES } from '../features/card-maker/design/templates';

const CAPTURE_URI = 'file:///cache/capture-1.png';
const INK_DESIGN = { ...TEMPLATES.cake, textMode: 'ink' };
const WAIT_OPTIONS = { timeout: 10_000 };

const waitForText = (text) => screen.findByText(text, {}, WAIT_OPTIONS);

async function saveCard(options) {
  const result = await renderCardMaker(options);
  await result.pressControl('button', 'Save');
  await waitForText('Saved to your photos');
  return { ...result, services: result.app.services };
}

it('adds the PNG to the photo library', async () => {
  const { services } = await saveCard();

  expect(services.photoLibrary.savedImageUris).toEqual([CAPTURE_URI]);
});

it.each([
  ['portrait', 1080, 1350],
  ['square', 1080, 1080],
  ['story', 1080, 1920],
  ['photocard', 1100, 1700],
])('exports the %s format at %i × %i pixels', async (format, width, height) => {
  const { services } = await saveCard({ design: { ...TEMPLATES.cake, format } });

  expect(services.viewCapture.captures[0].size).toEqual({ width, height });
});

it('leads to Home, where the card is finished', async () => {
  const { pressControl } = await saveCard();

  await pressControl('button', 'Done');

  expect(screen.getByRole('button', { name: SHORT_CARD.title })).toHaveTextContent(/Finished/);
});

it('stores an unedited template with the finished card', async () => {
  const { readDesign } = await saveCard();

  expect(await readDesign()).toEqual(TEMPLATES.cake);
});

it('saves a card whose photo file is missing', async () => {
  const { services } = await saveCard({ design: PHOTO_DESIGN, isPhotoMissing: true });

  expect(services.photoLibrary.savedImageUris).toHaveLength(1);
});

it('captures the card only after its cropped photo has loaded', async () => {
  const { app, pressControl } = await renderCardMaker({ design: PHOTO_DESIGN });
  await pressControl('button', 'Save');
  const [image] = screen.UNSAFE_root.findAll(
    ({ props }) => props.source?.uri === 'file:///cache/cropped-1.jpg',
  );
  expect(app.services.viewCapture.captures).toHaveLength(0);

  fireEvent(image, 'load');
  await waitForText('Saved to your photos');

  expect(app.services.viewCapture.captures).toHaveLength(1);
});

it('shares the PNG', async () => {
  const { app, pressControl } = await renderCardMaker();

  await pressControl('button', 'Share');

  await waitFor(
    () =>
      expect(app.services.sharing.sharedFiles).toEqual([
        { uri: CAPTURE_URI, mimeType: 'image/png' },
      ]),
    WAIT_OPTIONS,
  );
});

it('falls back to Share when the save permission is denied', async () => {
  const { app, pressControl } = await renderCardMaker();
  app.services.photoLibrary.setPermission('denied');

  await pressControl('button', 'Save');
  await waitForText(/share the card instead/);

  expect(app.services.sharing.sharedFiles).toHaveLength(1);
});

describe('when the export fails', () => {
  async function failExport() {
    const result = await renderCardMaker();
    result.app.services.viewCapture.setFailing(true);
    await result.pressControl('button', 'Save');
    await waitForText('The picture couldn’t be made');
    return result;
  }

  it('leaves the card unfinished', async () => {
    const { app, cardId } = await failExport();

    expect(app.cards.getCard(cardId).status).toBe('translated');
  });

  it('saves on Retry', async () => {
    const { app, pressControl } = await failExport();
    app.services.viewCapture.setFailing(false);

    await pressControl('button', 'Retry');

    expect(await waitForText('Saved to your photos')).toBeOnTheScreen();
  });
});

describe('in ink mode', () => {
  const partlyWritten = { design: INK_DESIGN, ink: createInk(SHORT_CARD, 40) };

  it.each(['Save', 'Share'])('asks about unwritten characters on %s', async (buttonName) => {
    const { pressControl } = await renderCardMaker(partlyWritten);

    await pressControl('button', buttonName);

    expect(screen.getByText(/^3 characters aren’t written yet/)).toBeOnTheScreen();
  });

  it('saves once the user accepts the font for them', async () => {
    const { pressControl } = await renderCardMaker(partlyWritten);
    await pressControl('button', 'Save');

    await pressControl('button', 'Use the font');

    expect(await waitForText('Saved to your photos')).toBeOnTheScreen();
  });

  it('saves a fully written card without a question', async () => {
    const { services } = await saveCard({ design: INK_DESIGN, ink: createInk(SHORT_CARD) });

    expect(services.photoLibrary.savedImageUris).toHaveLength(1);
  });
});
