export interface PhotoLibrary {
  /** Requests write-only permission, then adds the image at uri to the library. */
  saveImage(uri: string): Promise<'saved' | 'denied'>;
}
