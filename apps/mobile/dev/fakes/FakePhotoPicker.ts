import type {
  CropRectangle,
  PermissionStatus,
  Photo,
  PhotoPicker,
} from '../../src/services/photoPicker';

export class FakePhotoPicker implements PhotoPicker {
  readonly crops: { uri: string; rectangle: CropRectangle }[] = [];
  private permission: PermissionStatus = 'granted';
  private permissionAnswer: PermissionStatus = 'granted';
  private nextPhoto: Photo | null | Error = {
    uri: 'file:///cache/picked.jpg',
    width: 2048,
    height: 1536,
  };

  getPermission = async (): Promise<PermissionStatus> => this.permission;

  requestPermission = async (): Promise<PermissionStatus> => {
    if (this.permission === 'undetermined') this.permission = this.permissionAnswer;
    return this.permission;
  };

  pickPhoto = async (): Promise<Photo | null> => {
    if (this.nextPhoto instanceof Error) throw this.nextPhoto;
    return this.nextPhoto;
  };

  cropPhoto = async (uri: string, rectangle: CropRectangle): Promise<Photo> => {
    this.crops.push({ uri, rectangle });
    return {
      uri: `file:///cache/cropped-${this.crops.length}.jpg`,
      width: rectangle.w,
      height: rectangle.h,
    };
  };

  setPermission(permission: PermissionStatus): void {
    this.permission = permission;
  }

  /** Sets the user's answer to the prompt that appears while the permission is undetermined. */
  setPermissionAnswer(answer: 'granted' | 'denied'): void {
    this.permissionAnswer = answer;
  }

  /** Sets the result of pickPhoto: null cancels the pick, and an Error rejects it. */
  setNextPhoto(photo: Photo | null | Error): void {
    this.nextPhoto = photo;
  }
}
