import { act, screen } from '@testing-library/react-native';

import { DESIGN_DOCUMENT } from './design/cardDesign';
import { TEMPLATES } from './design/templates';
import { createInk, SHORT_CARD } from '../../../test/cardMakerFixtures';
import { createTestApp, renderApp } from '../../../test/renderApp';
import { addDesignedCard } from '../../../test/renderCardMaker';
import { getDocumentPath } from '../cards/cardDocument';

const queryCardText = (text) =>
  screen.queryByText(text, { exact: false, includeHiddenElements: true });

it('follows an edit of the Korean text', async () => {
  const app = await createTestApp();
  const cardId = await addDesignedCard(app);
  await renderApp(app);

  await act(async () => app.cards.updateCard(cardId, { koreanText: '보고 싶어요' }));

  expect(queryCardText('보고 싶어요')).toBeOnTheScreen();
});

it('shows no typed text once a fully written card is in ink mode', async () => {
  const app = await createTestApp();
  const cardId = await addDesignedCard(app, { ink: createInk(SHORT_CARD) });
  await renderApp(app);

  await act(async () =>
    app.cards.saveDocument(cardId, DESIGN_DOCUMENT, { ...TEMPLATES.cake, textMode: 'ink' }),
  );

  expect(queryCardText('건강하세요')).not.toBeOnTheScreen();
});

it('shows the letter on a template when the design file is corrupt', async () => {
  const app = await createTestApp();
  const cardId = await addDesignedCard(app);
  await app.services.fileStorage.writeText(getDocumentPath(cardId, 'design'), '{"format":');

  await renderApp(app);

  expect(queryCardText('건강하세요')).toBeOnTheScreen();
});
