import type { ReactNode } from 'react';

export function PremiumScreen(): ReactNode {
  return null;
}
