import {
  defineConfig,
  type PlaywrightTestOptions,
  type Project,
  type ViewportSize,
} from '@playwright/test';
import path from 'node:path';

import {
  API_PORT,
  API_URL,
  EXTERNAL_PREVIEW_URL,
  getChromiumPath,
  getDatabaseUrl,
  OUTPUT_DIRECTORY,
  PREVIEW_PORT,
  PREVIEW_URL,
  REPOSITORY_DIRECTORY,
} from './support/environment';
import type { TestOptions } from './support/fixtures';
import type { Language } from '../apps/mobile/src/locales/languages';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const TABLET_VIEWPORT = { width: 820, height: 1180 };
/** The languages with the longest words, the tallest script and a right-to-left layout. */
const LAYOUT_TEST_LANGUAGES: Language[] = ['de', 'ru', 'th', 'ar'];

const SERVER_START_TIMEOUT_MS = 600_000;
const RUN_DIRECTORY = path.join(OUTPUT_DIRECTORY, `e2e-${PREVIEW_PORT}`);
const API_LOG_PATH = path.join(RUN_DIRECTORY, 'api.log');
const EXPORT_DIRECTORY = `dist/${PREVIEW_PORT}`;

const apiServer = {
  name: 'api',
  // The request log goes to a file. Its last lines are printed if the server fails.
  command: `mkdir -p "${RUN_DIRECTORY}" && go run -C apps/api ./dev 2> "${API_LOG_PATH}" || tail "${API_LOG_PATH}" >&2`,
  cwd: REPOSITORY_DIRECTORY,
  url: `${API_URL}/readyz`,
  timeout: SERVER_START_TIMEOUT_MS,
  env: {
    PORT: String(API_PORT),
    DATABASE_URL: getDatabaseUrl(),
    STORAGE_DIRECTORY: path.join(RUN_DIRECTORY, 'storage'),
    // Empty values select the fakes, also when the developer has configured real services.
    AI_BASE_URL: '',
    PLAIN_TRANSLATOR_URL: '',
    SMTP_HOST: '',
  },
};

const previewServer = {
  name: 'preview',
  command: [
    `npx expo export --platform web --no-minify --output-dir ${EXPORT_DIRECTORY}`,
    `npx expo serve ${EXPORT_DIRECTORY} --port ${PREVIEW_PORT}`,
  ].join(' && '),
  cwd: path.join(REPOSITORY_DIRECTORY, 'apps/mobile/dev'),
  url: PREVIEW_URL,
  timeout: SERVER_START_TIMEOUT_MS,
  env: { EXPO_OFFLINE: '1' },
};

function createScreenshotProject(
  name: string,
  viewport: ViewportSize,
  language: Language = 'en',
): Project<PlaywrightTestOptions & TestOptions> {
  // An exported card does not depend on the screen or the language, so one project exports them.
  const testIgnore = name === 'phone' ? [] : ['cardMakerExports.spec.ts'];
  return { name, testDir: 'screenshots', testIgnore, use: { viewport, language } };
}

export default defineConfig<TestOptions>({
  outputDir: path.join(RUN_DIRECTORY, 'results'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    hasTouch: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: getChromiumPath(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'flows', testIgnore: '**/screenshots/**' },
    { name: 'bench', testDir: '../bench/app', timeout: 600_000 },
    createScreenshotProject('phone', PHONE_VIEWPORT),
    createScreenshotProject('small', SMALL_VIEWPORT),
    createScreenshotProject('tablet', TABLET_VIEWPORT),
    ...LAYOUT_TEST_LANGUAGES.map((language) =>
      createScreenshotProject(`small-${language}`, SMALL_VIEWPORT, language),
    ),
  ],
  webServer: EXTERNAL_PREVIEW_URL ? [apiServer] : [apiServer, previewServer],
});
