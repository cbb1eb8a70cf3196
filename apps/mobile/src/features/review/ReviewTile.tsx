import type { ReactNode } from 'react';

export function ReviewTile(): ReactNode {
  return null;
}
