import { act, fireEvent, screen } from '@testing-library/react-native';

import { addCard, createTestApp, flushPromises, renderApp } from '../../test/renderApp';

async function requestDeletion(title) {
  fireEvent(screen.getByText(title), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await flushPromises();
}

it('shows the empty state when there is no card', async () => {
  await renderApp(await createTestApp());

  expect(screen.getByText('No cards yet. Start your first message.')).toBeOnTheScreen();
});

it("shows a card's title, occasion, date and status", async () => {
  const app = await createTestApp();
  addCard(app, { occasion: 'concert', recipient: '도윤' });

  await renderApp(app);

  expect(screen.getByRole('button', { name: 'Concert card for 도윤' })).toHaveTextContent(
    /Concert · Today.*Draft/,
  );
});

it('shows the date of a card edited on an earlier day', async () => {
  const app = await createTestApp();
  app.services.clock.setNow(new Date(2027, 0, 6, 12));
  addCard(app);
  app.services.clock.setNow(new Date(2027, 0, 9, 12));

  await renderApp(app);

  expect(screen.getByText('Birthday · Jan 6')).toBeOnTheScreen();
});

it('deletes a card after confirmation', async () => {
  const app = await createTestApp();
  addCard(app);
  const { user } = await renderApp(app);

  await requestDeletion('Birthday card');
  await user.press(screen.getByRole('button', { name: 'Delete' }));

  expect(screen.queryByText('Birthday card')).not.toBeOnTheScreen();
});

it('keeps a card when the deletion is cancelled', async () => {
  const app = await createTestApp();
  addCard(app);
  const { user } = await renderApp(app);

  await requestDeletion('Birthday card');
  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getByText('Birthday card')).toBeOnTheScreen();
});

it("opens a card's options on a long press", async () => {
  const app = await createTestApp();
  addCard(app);
  const { user } = await renderApp(app);

  await user.longPress(screen.getByText('Birthday card'));

  expect(screen.getByRole('heading', { name: 'Card options' })).toBeOnTheScreen();
});

describe('the options sheet', () => {
  async function openOptions() {
    const app = await createTestApp();
    addCard(app);
    const { user } = await renderApp(app);
    await user.press(screen.getByRole('button', { name: 'Card options' }));
    return user;
  }

  it('renames the card', async () => {
    const user = await openOptions();

    await user.type(screen.getByLabelText('Card name'), 'Fan sign', { submitEditing: true });

    expect(screen.getByText('Fan sign')).toBeOnTheScreen();
  });

  it('refuses a name of more than 80 characters', async () => {
    const user = await openOptions();

    await user.paste(screen.getByLabelText('Card name'), 'a'.repeat(82));

    expect(screen.getByText('2 characters too long')).toBeOnTheScreen();
    expect(screen.getByText('Birthday card')).toBeOnTheScreen();
  });

  it('deletes the card after confirmation', async () => {
    const user = await openOptions();

    await user.press(screen.getByRole('button', { name: 'Delete' }));
    await user.press(screen.getByRole('button', { name: 'Delete' }));

    expect(screen.getByText('No cards yet. Start your first message.')).toBeOnTheScreen();
  });

  it('keeps the card when the deletion is cancelled', async () => {
    const user = await openOptions();

    await user.press(screen.getByRole('button', { name: 'Delete' }));
    await user.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(screen.getByText('Birthday card')).toBeOnTheScreen();
  });
});

describe('with one corrupt card record', () => {
  beforeEach(async () => {
    const app = await createTestApp();
    addCard(app);
    await app.persistence.flushWrites();
    await app.services.keyValueStorage.setItem('card:corrupt', '{"id":');
    await renderApp(await createTestApp(app.services));
  });

  it('lists the other cards', () => {
    expect(screen.getByText('Birthday card')).toBeOnTheScreen();
  });

  it('reports the record', () => {
    expect(screen.getByText(/1 saved item couldn’t be opened/)).toBeOnTheScreen();
  });
});

describe('with full storage', () => {
  async function renderWithFailedWrite() {
    const app = await createTestApp();
    app.services.keyValueStorage.setFull(true);
    const cardId = addCard(app);
    await renderApp(app);
    return { services: app.services, cardId };
  }

  it('shows that the change is not saved', async () => {
    await renderWithFailedWrite();

    expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
  });

  it('repeats the write when the app goes to the background', async () => {
    const { services, cardId } = await renderWithFailedWrite();

    services.keyValueStorage.setFull(false);
    await act(async () => services.system.setForeground(false));

    expect(services.keyValueStorage.items.has(`card:${cardId}`)).toBe(true);
  });
});
