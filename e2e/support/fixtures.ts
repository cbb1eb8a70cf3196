import { type BrowserContext, expect, test as baseTest } from '@playwright/test';
import path from 'node:path';

import { AppInstall } from './AppInstall';
import { BrowserErrorLog } from './BrowserErrorLog';
import { OUTPUT_DIRECTORY } from './environment';
import { findLayoutFaults } from './layoutFaults';
import { saveStableScreenshot } from './screenshot';
import { OFFLINE_ERROR_CODE } from './SimulatedNetwork';
import { createI18n } from '../../apps/mobile/src/locales/i18n';
import type { Language } from '../../apps/mobile/src/locales/languages';

export interface TestOptions {
  /** The language of the phone and of the app. */
  language: Language;
}

/** Returns the app's text for 'namespace:key'. */
export type Translate = (key: string, values?: Record<string, unknown>) => string;

interface Fixtures {
  browserErrorLog: BrowserErrorLog;
  /** Declares a failure that the test causes, by a part of its URL or by its status. */
  allowFailedRequest: (substring: string) => void;
  t: Translate;
  /** The install that runs in the page fixture. */
  app: AppInstall;
  /** Returns another install, as on a second phone. */
  createInstall: () => Promise<AppInstall>;
  /** Writes output/screenshots/<project>/<name>.png, and fails the test on a layout fault. */
  captureScreenshot: (name: string) => Promise<void>;
}

export const test = baseTest.extend<TestOptions & Fixtures>({
  language: ['en', { option: true }],

  locale: ({ language }, provide) => provide(language),

  browserErrorLog: [
    async ({ context }, provide) => {
      const errorLog = new BrowserErrorLog();
      errorLog.observeContext(context);
      errorLog.allowFailedRequest(OFFLINE_ERROR_CODE);
      await provide(errorLog);
      expect(errorLog.getUnexpectedErrors(), 'browser errors').toEqual([]);
    },
    { auto: true },
  ],

  allowFailedRequest: ({ browserErrorLog }, provide) =>
    provide((substring) => browserErrorLog.allowFailedRequest(substring)),

  t: async ({ language }, provide) => {
    const i18n = createI18n(language);
    await provide((key, values) => {
      if (!i18n.exists(key, values))
        throw new Error(`Missing text: key=${key} language=${language}`);
      return (i18n.t as Translate)(key, values);
    });
  },

  app: ({ page, language }, provide) => provide(new AppInstall(page, language)),

  createInstall: async ({ browser, browserErrorLog, language }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      browserErrorLog.observeContext(context);
      return new AppInstall(await context.newPage(), language);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  captureScreenshot: ({ page }, provide, { project }) =>
    provide(async (name) => {
      await saveStableScreenshot(
        page,
        path.join(OUTPUT_DIRECTORY, 'screenshots', project.name, `${name}.png`),
      );
      expect.soft(await page.evaluate(findLayoutFaults), `layout faults in ${name}`).toEqual([]);
    }),
});
