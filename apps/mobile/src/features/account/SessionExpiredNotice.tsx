import type { ReactNode } from 'react';

export function SessionExpiredNotice(): ReactNode {
  return null;
}
