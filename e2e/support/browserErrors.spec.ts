import { API_URL, expect, test } from '.';
import { BrowserErrorLog } from './BrowserErrorLog';

const MISSING_ROUTE_URL = `${API_URL}/missing`;

const CASES = [
  { name: 'a console error', script: 'console.error("logged")', expectedText: 'logged' },
  { name: 'an uncaught exception', script: 'throw new Error("thrown")', expectedText: 'thrown' },
  {
    name: 'a failed request',
    script: `fetch("${MISSING_ROUTE_URL}")`,
    expectedText: MISSING_ROUTE_URL,
  },
];

for (const { name, script, expectedText } of CASES) {
  test(`the error log reports ${name}`, async ({ browser }) => {
    const errorLog = new BrowserErrorLog();
    const page = await browser.newPage();
    errorLog.observeContext(page.context());

    await page.setContent(`<script>${script}</script>`);

    await expect.poll(() => errorLog.getUnexpectedErrors().join()).toContain(expectedText);
    await page.close();
  });
}
