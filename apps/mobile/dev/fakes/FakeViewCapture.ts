import type { View } from 'react-native';

import type { PixelSize, ViewCapture } from '../../src/services/viewCapture';

export class FakeViewCapture implements ViewCapture {
  readonly captures: { uri: string; size: PixelSize }[] = [];
  private isFailing = false;

  capturePng = async (_view: View, size: PixelSize): Promise<string> => {
    if (this.isFailing) throw new Error('capturePng failed');
    const uri = `file:///cache/capture-${this.captures.length + 1}.png`;
    this.captures.push({ uri, size });
    return uri;
  };

  setFailing(isFailing: boolean): void {
    this.isFailing = isFailing;
  }
}
