import { screen } from '@testing-library/react-native';

import { addCard, createTestApp, renderApp } from '../../../test/renderApp';

it.each(['Copy by hand', 'Print'])('opens %s from the translation', async (title) => {
  const app = await createTestApp();
  const cardId = addCard(app, { koreanText: '사랑해요', status: 'translated' });
  const { user } = await renderApp(app, 'Translation', { cardId });
  await user.press(screen.getByRole('button', { name: 'Write on paper' }));

  await user.press(screen.getByRole('button', { name: title }));

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});
