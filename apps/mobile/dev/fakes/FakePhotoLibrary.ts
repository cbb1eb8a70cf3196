import type { PhotoLibrary } from '../../src/services/photoLibrary';

export class FakePhotoLibrary implements PhotoLibrary {
  readonly savedImageUris: string[] = [];
  private permission: 'granted' | 'denied' = 'granted';

  saveImage = async (uri: string): Promise<'saved' | 'denied'> => {
    if (this.permission === 'denied') return 'denied';
    this.savedImageUris.push(uri);
    return 'saved';
  };

  setPermission(permission: 'granted' | 'denied'): void {
    this.permission = permission;
  }
}
