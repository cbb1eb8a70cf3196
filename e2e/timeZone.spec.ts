import { createCard, expect, test } from './support';

test('the counter follows the local date after the time zone changes', async ({
  app,
  page,
  context,
}) => {
  const session = await context.newCDPSession(page);
  // These zones are 25 hours apart, so their dates always differ.
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Pago_Pago' });
  await app.open({ cards: [createCard({ sourceText: 'Thank you' })] });
  await page.getByRole('button', { name: 'Birthday card' }).click();
  await page.getByRole('button', { name: 'Translate', exact: true }).click();
  await expect(page.getByText('4 of 5 left').filter({ visible: true })).toBeVisible();

  await app.setForeground(false);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Kiritimati' });
  await app.setForeground(true);

  await expect(page.getByText('5 of 5 left').filter({ visible: true })).toBeVisible();
});
