export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** A temporary, upright JPEG file and its size in pixels. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

/** A rectangle in the pixels of a Photo. */
export interface CropRectangle {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** The longest edge of a picked photo. view-shot renders much larger images blank. */
export const MAX_PHOTO_EDGE_PIXELS = 2048;

export interface PhotoPicker {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Returns the photo downscaled to MAX_PHOTO_EDGE_PIXELS, or null if the user cancels. */
  pickPhoto(): Promise<Photo | null>;
  cropPhoto(uri: string, rectangle: CropRectangle): Promise<Photo>;
}
