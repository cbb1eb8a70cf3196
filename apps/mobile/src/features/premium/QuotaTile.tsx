import type { ReactNode } from 'react';

export function QuotaTile(): ReactNode {
  return null;
}
