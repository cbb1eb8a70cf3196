/** Operating system state and actions that need no permission. */
export interface System {
  /** Returns the user's BCP-47 language tags, most preferred first. */
  getLanguageTags(): string[];
  /** Returns the ISO 3166-1 code of the device's region setting, or null if it has none. */
  getRegionCode(): string | null;
  createUuid(): string;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Calls listener on every foreground or background transition. Returns the function that unsubscribes. */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
  /** Keeps the screen on. Returns the function that releases the lock. */
  acquireWakeLock(): () => void;
  hideSplashScreen(): void;
}
