import type { ReactElement } from 'react';

import { MASCOT_SPRITES, type MascotPose } from './mascotSprites';
import { getSpriteSize } from './sprite';
import { SpriteImage } from './SpriteImage';

export type { MascotPose };

interface MascotProps {
  pose?: MascotPose;
  width: number;
}

/** The pixel magpie. Every pose has the same aspect ratio, so a change of pose moves no layout. */
export function Mascot({ pose = 'standing', width }: MascotProps): ReactElement {
  const sprite = MASCOT_SPRITES[pose];
  return <SpriteImage sprite={sprite} pixelSize={width / getSpriteSize(sprite).columnCount} />;
}
