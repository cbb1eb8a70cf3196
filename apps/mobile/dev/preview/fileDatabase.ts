/** The IndexedDB object store of the preview's files. It maps a path to a Uint8Array. */
export const FILE_DATABASE = { databaseName: 'ttobak', storeName: 'files' } as const;

declare global {
  interface Window {
    /** Defined by the preview, so that Playwright does not unload the page during a write. */
    waitForFileWrites: () => Promise<void>;
  }
}
