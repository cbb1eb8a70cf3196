export type SharedMimeType = 'image/png' | 'application/pdf';

export interface Sharing {
  /** Opens the system share sheet. Resolves when it closes, whether or not the file was shared. */
  shareFile(uri: string, mimeType: SharedMimeType): Promise<void>;
}
