import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';
import {
  createTranslationApp,
  pressControl,
  resumeAppAt,
  runAndSettle,
} from '../../test/translationApp';

const MONTHLY_ENTITLEMENT = {
  tier: 'premium',
  source: 'monthly',
  expiresAt: '2026-04-08T10:00:00Z',
};

/** Calls arrange with the app and the fake server, then opens Premium from Home. */
async function renderPremiumScreen(arrange = (_context) => {}) {
  const context = await createTranslationApp();
  const { billing } = context.app.services;
  await arrange({ ...context, billing });
  await renderApp(context.app);
  await pressControl(/Open Premium/);
  return { ...context, billing };
}

it('lists both offers with their price and allowance', async () => {
  await renderPremiumScreen();

  expect(screen.getByRole('radio', { name: '7-day pass' })).toHaveTextContent(
    /\$1\.99.*30 translations a day/,
  );
  expect(screen.getByRole('radio', { name: 'Monthly' })).toHaveTextContent(
    /\$4\.99.*30 translations a day/,
  );
});

it('shows the limit of 30 and the end date after a pass is bought', async () => {
  await renderPremiumScreen();

  await pressControl('Get the 7-day pass');

  expect(screen.getByText(/Your 7-day pass ends Mar 16, 2026, 10:00/)).toBeOnTheScreen();
  expect(screen.getByText('Premium · 30 of 30 left · resets at midnight')).toBeOnTheScreen();
});

it('returns to a limit of 5 at 10:01 on day 8 of a pass, offline (acceptance check 4)', async () => {
  const { app } = await renderPremiumScreen();
  await pressControl('Get the 7-day pass');
  await pressControl('Done');
  app.services.network.setOnline(false);

  await resumeAppAt(app, new Date(2026, 2, 16, 9, 59));
  expect(screen.getByText('30 of 30 left')).toBeOnTheScreen();

  await resumeAppAt(app, new Date(2026, 2, 16, 10, 1));
  expect(screen.getByText('5 of 5 left')).toBeOnTheScreen();
});

it('resets the counter on Home at midnight, offline and without a restart', async () => {
  const { app } = await createTranslationApp({ usedCount: 5 });
  app.services.network.setOnline(false);
  app.services.clock.setNow(new Date(2026, 2, 9, 23, 59, 59, 500));
  await renderApp(app);
  expect(screen.getByText('0 of 5 left')).toBeOnTheScreen();

  app.services.clock.advanceTime(500);

  expect(await screen.findByText('5 of 5 left', {}, { timeout: 10_000 })).toBeOnTheScreen();
});

it.each([
  ['monthly', /Your monthly plan already includes this/],
  ['pass7', /Your pass is still active/],
])('blocks a pass while %s is active', async (offerId, expectedMessage) => {
  await renderPremiumScreen(({ billing }) => billing.purchase(offerId));

  await pressControl('7-day pass', 'radio');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get the 7-day pass' })).toBeDisabled();
});

it('blocks a pass before payment when only the store knows of a subscription', async () => {
  const { billing } = await renderPremiumScreen();
  await billing.purchase('monthly');

  await pressControl('Get the 7-day pass');

  expect(screen.getByText(/already has Premium. Tap Restore/)).toBeOnTheScreen();
  expect(billing.purchasedOfferIds).toEqual(['monthly']);
});

it('sells a subscription while a pass is active', async () => {
  await renderPremiumScreen(({ billing }) => billing.purchase('pass7'));

  await pressControl('Monthly', 'radio');
  await pressControl('Subscribe monthly');

  expect(screen.getByText(/Your monthly plan is paid until/)).toBeOnTheScreen();
});

it('shows progress while the store handles the payment', async () => {
  const { billing } = await renderPremiumScreen();
  billing.purchase = () => new Promise(() => {});

  await pressControl('Get the 7-day pass');

  expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeBusy();
});

it.each([
  ['cancelled', 'Cancelled. You weren’t charged.'],
  ['refused', /The store declined the payment/],
  ['offline', /The store can’t be reached/],
])('explains a purchase that fails as %s', async (failure, expectedMessage) => {
  const { billing } = await renderPremiumScreen();
  billing.setFailure(failure);

  await pressControl('Get the 7-day pass');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('offers no purchase when billing is unavailable', async () => {
  await renderPremiumScreen(({ billing }) => billing.setFailure('unavailable'));

  expect(screen.getByText(/Purchases aren’t available/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Get the 7-day pass' })).not.toBeOnTheScreen();
});

it('loads the offers when the connection returns', async () => {
  const { app, billing } = await renderPremiumScreen((context) =>
    context.billing.setFailure('offline'),
  );

  billing.setFailure(null);
  await runAndSettle(() => app.services.network.setOnline(true));

  expect(await screen.findByRole('radio', { name: '7-day pass' })).toBeOnTheScreen();
});

it('restores a purchase from another phone', async () => {
  await renderPremiumScreen(({ billing }) => billing.setRestorablePurchase('monthly'));

  await pressControl('Restore');

  expect(screen.getByRole('heading', { name: 'Premium is on' })).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await renderPremiumScreen();

  await pressControl('Restore');

  expect(screen.getByText(/no active purchase to restore/)).toBeOnTheScreen();
});

it('says when all 30 translations are used', async () => {
  await renderPremiumScreen(({ server }) => {
    server.entitlement = MONTHLY_ENTITLEMENT;
    server.usedCount = 30;
  });

  expect(screen.getByText(/You’ve used all 30 translations/)).toBeOnTheScreen();
});

it('says when the server refuses the receipt', async () => {
  const { server } = await renderPremiumScreen();
  server.receiptErrorCode = 'invalid_receipt';

  await pressControl('Get the 7-day pass');

  expect(screen.getByText(/We couldn’t verify this purchase/)).toBeOnTheScreen();
});

it('activates a paid purchase only once Retry has delivered its receipt', async () => {
  const { server } = await renderPremiumScreen();
  server.receiptErrorCode = 'service_unavailable';
  await pressControl('Get the 7-day pass');
  expect(screen.getByText(/Your purchase is safe/)).toBeOnTheScreen();
  expect(screen.getByText(/^Free plan/)).toBeOnTheScreen();

  server.receiptErrorCode = null;
  await pressControl('Retry');

  expect(screen.getByRole('heading', { name: 'Premium is on' })).toBeOnTheScreen();
});
