import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SHORT_CARD } from './cardMakerFixtures';
import { addCard, createTestApp, flushPromises, renderApp, type TestApp } from './renderApp';
import { type CardDesign, DESIGN_DOCUMENT } from '../src/features/card-maker/design/cardDesign';
import { type CardInk, INK_DOCUMENT } from '../src/features/card-maker/ink/cardInk';
import type { CardChanges } from '../src/features/cards/card';
import { getDocumentPath } from '../src/features/cards/cardDocument';
import { getPhotoPath } from '../src/features/cards/cardPhoto';

interface CardOptions {
  card?: CardChanges;
  design?: CardDesign;
  ink?: CardInk;
  isPhotoMissing?: boolean;
}

/** Stores a card with its documents and the photo file that design refers to. */
export async function addDesignedCard(
  app: TestApp,
  { card = SHORT_CARD, design, ink, isPhotoMissing }: CardOptions = {},
) {
  const cardId = addCard(app, card);
  if (design) app.cards.saveDocument(cardId, DESIGN_DOCUMENT, design);
  if (ink) app.cards.saveDocument(cardId, INK_DOCUMENT, ink);
  if (design?.photoUri && !isPhotoMissing) {
    await app.services.fileStorage.writeText(getPhotoPath(cardId, design.photoUri), 'JPEG');
  }
  await app.persistence.flushWrites();
  return cardId;
}

export async function renderCardMaker(options: CardOptions & { app?: TestApp } = {}) {
  const app = options.app ?? (await createTestApp());
  const cardId = await addDesignedCard(app, options);
  const { user } = await renderApp(app, 'CardMaker', { cardId });
  return {
    app,
    cardId,
    readDesign: () =>
      app.persistence.loadFile(getDocumentPath(cardId, 'design'), DESIGN_DOCUMENT.schema),
    readInk: () => app.persistence.loadFile(getDocumentPath(cardId, 'ink'), INK_DOCUMENT.schema),
    async pressControl(role: string, name: string) {
      await user.press(screen.getByRole(role, { name }));
      await flushPromises();
    },
  };
}

const RESTING_GESTURE = {
  numberOfPointers: 1,
  translationX: 0,
  translationY: 0,
  scale: 1,
  rotation: 0,
};

/** Activates a gesture and keeps it active, which fireGestureHandler cannot do. */
export async function startGesture(testId: string, startValues: object) {
  const { handlerTag } = getByGestureTestId(testId);
  const emitEvent = (name: string, values: object) =>
    act(async () => {
      DeviceEventEmitter.emit(name, { handlerTag, ...RESTING_GESTURE, ...startValues, ...values });
    });
  const changeState = (oldState: State, state: State) =>
    emitEvent('onGestureHandlerStateChange', { oldState, state });

  await changeState(State.UNDETERMINED, State.BEGAN);
  await changeState(State.BEGAN, State.ACTIVE);
  return {
    updateGesture: (values: object) =>
      emitEvent('onGestureHandlerEvent', { state: State.ACTIVE, ...values }),
    endGesture: () => changeState(State.ACTIVE, State.END),
  };
}

export async function performGesture(testId: string, startValues: object, ...updates: object[]) {
  const { updateGesture, endGesture } = await startGesture(testId, startValues);
  for (const values of updates) await updateGesture(values);
  await endGesture();
}
