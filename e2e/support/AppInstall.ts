import type { Download, Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { API_URL, PREVIEW_URL } from './environment';
import { type Seed, writeSeed } from './seed';
import { SimulatedNetwork } from './SimulatedNetwork';
import type { DevOptions } from '../../apps/mobile/dev/options/devOptions';
import type { Consent, Settings } from '../../apps/mobile/src/features/settings/settingsStore';
import type { Language } from '../../apps/mobile/src/locales/languages';

const APP_URL = new URL(`/?apiUrl=${API_URL}`, PREVIEW_URL).href;

interface LaunchOptions extends Seed {
  isOnline?: boolean;
}

/** One install of the app: a page with its own storage, install id and network state. */
export class AppInstall {
  /** The install id that open stores. After openFresh, the app generates its own. */
  readonly installId: string = randomUUID();
  private readonly network: SimulatedNetwork;

  constructor(
    readonly page: Page,
    private readonly language: Language,
  ) {
    this.network = new SimulatedNetwork(page);
  }

  /** Launches the app for the first time, on Onboarding. */
  async openFresh({ isOnline = true, ...seed }: LaunchOptions = {}): Promise<void> {
    await this.network.installHooks();
    await writeSeed(this.page, seed);
    await this.network.setOnline(isOnline);
    await this.loadApp();
  }

  /** Launches the app on Home, as a user who finished onboarding and declined analytics. */
  async open(options: LaunchOptions = {}): Promise<void> {
    const settings: Settings = { uiLang: this.language, installId: this.installId, senderName: '' };
    const consent: Consent = { analytics: false, changedAt: new Date().toISOString() };
    await this.openFresh({ ...options, records: { settings, consent, ...options.records } });
  }

  /** Sends the app to the background, as a user does before closing it, and launches it again. */
  async restart(): Promise<void> {
    await this.setForeground(false);
    await this.page.evaluate(() => window.waitForFileWrites());
    await this.loadApp();
  }

  async setDevOptions(options: Partial<DevOptions>): Promise<void> {
    await this.page.evaluate((values) => window.setDevOptions(values), options);
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.network.setOnline(isOnline);
  }

  async setForeground(isForeground: boolean): Promise<void> {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { configurable: true, value });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isForeground ? 'visible' : 'hidden',
    );
  }

  /** Returns the parsed key-value record, or null if it is missing. */
  readRecord(key: string): Promise<unknown> {
    return this.page.evaluate((name) => JSON.parse(localStorage.getItem(name) ?? 'null'), key);
  }

  /** Clicks button and returns the file that the app saves or shares. */
  async downloadFile(button: Locator): Promise<Download> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), button.click()]);
    return download;
  }

  /** Clicks button and chooses the PNG file pngBytes in the photo picker. */
  async pickPhoto(button: Locator, pngBytes: Buffer): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    await chooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer: pngBytes });
  }

  private async loadApp(): Promise<void> {
    await this.page.goto(APP_URL);
    await this.page.getByRole('button').first().waitFor();
  }
}
