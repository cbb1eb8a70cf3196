import type { View } from 'react-native';

export interface PixelSize {
  width: number;
  height: number;
}

export interface ViewCapture {
  /** Renders view to a temporary PNG file of exactly size pixels and returns its URI. */
  capturePng(view: View, size: PixelSize): Promise<string>;
}
