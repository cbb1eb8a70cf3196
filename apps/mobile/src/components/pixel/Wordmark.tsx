import type { ReactElement } from 'react';

import { getSpriteSize } from './sprite';
import { SpriteImage } from './SpriteImage';
import { WORDMARK_SPRITE } from './wordmarkSprite';

interface WordmarkProps {
  height: number;
}

/** The name "Ttobak" in pixel letters. */
export function Wordmark({ height }: WordmarkProps): ReactElement {
  const { rowCount } = getSpriteSize(WORDMARK_SPRITE);
  return <SpriteImage sprite={WORDMARK_SPRITE} pixelSize={height / rowCount} />;
}
