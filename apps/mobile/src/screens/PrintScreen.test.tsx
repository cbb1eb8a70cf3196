import { screen } from '@testing-library/react-native';

import { addCard, createTestApp, renderApp, restartApp } from '../../test/renderApp';

const A4_WIDTH = 595.28;
const US_LETTER_WIDTH = 612;

async function renderPrintScreen({ regionCode = 'GB', ...fields } = {}) {
  const app = await createTestApp();
  app.services.system.setRegionCode(regionCode);
  const cardId = addCard(app, { koreanText: '사랑해요', ...fields });
  const { user } = await renderApp(app, 'Print', { cardId });
  const pressButton = (name) => user.press(screen.getByRole('button', { name }));
  const selectTab = (name) => user.press(screen.getByRole('tab', { name }));
  return { app, cardId, user, pressButton, selectTab, ...app.services };
}

function findFirstPage() {
  return screen.findByRole('img', { name: 'Preview of page 1' }, { timeout: 10_000 });
}

it('prints the practice sheet', async () => {
  const { pressButton, printing } = await renderPrintScreen();

  await pressButton('Print');

  expect(printing.printedDocuments[0].html).toContain('Handwriting practice');
});

it('shares the sheet as a PDF', async () => {
  const { pressButton, sharing } = await renderPrintScreen();

  await pressButton('Share PDF');

  expect(sharing.sharedFiles).toEqual([
    { uri: 'file:///cache/document-1.pdf', mimeType: 'application/pdf' },
  ]);
});

it('titles the PDF with the sheet and the card', async () => {
  const { pressButton, printing } = await renderPrintScreen({ title: 'For Haneul' });

  await pressButton('Share PDF');

  expect(printing.pdfDocuments[0].title).toBe('Practice · For Haneul');
});

it('escapes a name in the tracing letter', async () => {
  const { pressButton, selectTab, printing } = await renderPrintScreen({
    senderName: '<b>A&B</b>',
  });
  await selectTab('Letter');

  await pressButton('Print');

  expect(printing.printedDocuments[0].html).toContain('>&lt;b&gt;A&amp;B&lt;/b&gt;</text>');
});

it("embeds the card's PNG in the printed document", async () => {
  const { pressButton, selectTab, printing } = await renderPrintScreen();
  await selectTab('Card');
  await findFirstPage();

  await pressButton('Print');

  expect(printing.printedDocuments[0].html).toContain('<image href="data:image/png;base64,');
});

it('moves to the next page of the preview', async () => {
  const { pressButton } = await renderPrintScreen({ koreanText: '가나다라마바사아자차카' });

  await pressButton('Next page');

  expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
});

it.each([
  ['GB', A4_WIDTH],
  ['US', US_LETTER_WIDTH],
])('uses the paper of the region %s by default', async (regionCode, expectedWidth) => {
  const { pressButton, printing } = await renderPrintScreen({ regionCode });

  await pressButton('Print');

  expect(printing.printedDocuments[0].pageWidth).toBe(expectedWidth);
});

it('remembers the chosen paper after a restart', async () => {
  const { app, cardId, user, pressButton } = await renderPrintScreen();
  await pressButton('Paper size: A4');
  await user.press(screen.getByRole('radio', { name: /US Letter/ }));

  await renderApp(await restartApp(app), 'Print', { cardId });

  expect(screen.getByRole('button', { name: 'Paper size: US Letter' })).toBeOnTheScreen();
});

it.each([
  ['Print', /Printing didn’t start/],
  ['Share PDF', /The PDF couldn’t be shared/],
])('reports a failure of %s', async (buttonName, expectedMessage) => {
  const { pressButton, printing } = await renderPrintScreen();
  printing.setFailing(true);

  await pressButton(buttonName);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('removes the failure message after a successful retry', async () => {
  const { pressButton, printing } = await renderPrintScreen();
  printing.setFailing(true);
  await pressButton('Print');
  printing.setFailing(false);

  await pressButton('Print');

  expect(screen.queryByText(/Printing didn’t start/)).not.toBeOnTheScreen();
});

it('shows the card after a retry of a failed export', async () => {
  const { pressButton, selectTab, viewCapture } = await renderPrintScreen();
  viewCapture.setFailing(true);
  await selectTab('Card');
  await screen.findByText('Couldn’t prepare your card', {}, { timeout: 10_000 });
  viewCapture.setFailing(false);

  await pressButton('Retry');

  expect(await findFirstPage()).toBeOnTheScreen();
});

it('disables printing of a practice sheet without a syllable', async () => {
  await renderPrintScreen({ koreanText: 'Hello!' });

  expect(screen.getByText('No Korean yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
});
