import { ListenerSet } from './ListenerSet';
import type { System } from '../../src/services/system';

export class FakeSystem implements System {
  openSettingsCount = 0;
  /** The number of wake locks that are acquired and not yet released. */
  wakeLockCount = 0;
  isSplashScreenHidden = false;
  private languageTags = ['en-US'];
  private regionCode: string | null = 'US';
  private readonly foregroundListeners = new ListenerSet<boolean>();

  getLanguageTags = (): string[] => this.languageTags;

  getRegionCode = (): string | null => this.regionCode;

  createUuid = (): string => crypto.randomUUID();

  openSettings = async (): Promise<void> => {
    this.openSettingsCount += 1;
  };

  subscribeToForeground = (listener: (isForeground: boolean) => void): (() => void) =>
    this.foregroundListeners.addListener(listener);

  acquireWakeLock = (): (() => void) => {
    this.wakeLockCount += 1;
    return () => {
      this.wakeLockCount -= 1;
    };
  };

  hideSplashScreen = (): void => {
    this.isSplashScreenHidden = true;
  };

  setLanguageTags(languageTags: string[]): void {
    this.languageTags = languageTags;
  }

  setRegionCode(regionCode: string | null): void {
    this.regionCode = regionCode;
  }

  setForeground(isForeground: boolean): void {
    this.foregroundListeners.notifyListeners(isForeground);
  }
}
