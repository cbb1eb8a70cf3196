import { screen } from '@testing-library/react-native';

import {
  completeLesson,
  createAppWithQueue,
  installFakeTimers,
  pressControl,
} from '../../test/handwriting';
import { createTestApp, renderApp } from '../../test/renderApp';

installFakeTimers();

it('shows the level of each of the 51 jamo', async () => {
  await renderApp(await createAppWithQueue('ㅎ', { intervalDays: 6 }), 'Alphabet');

  expect(screen.getByRole('button', { name: 'hieut: Familiar' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /: New$/ })).toHaveLength(50);
});

it('counts a letter as learned after its lesson', async () => {
  await renderApp(await createTestApp(), 'Alphabet');
  await pressControl('nieun: New');

  await completeLesson('ㄴ');
  await pressControl('Back');

  expect(screen.getByText('Letters learned: 1 of 51')).toBeOnTheScreen();
});

it('continues a lesson with the next letter of the chart', async () => {
  await renderApp(await createTestApp(), 'JamoPractice', { jamo: 'ㄱ' });
  await completeLesson('ㄱ');

  await pressControl('Next');

  expect(screen.getByRole('heading', { name: 'nieun' })).toBeOnTheScreen();
});
