import type { ReactNode } from 'react';

export function AlphabetScreen(): ReactNode {
  return null;
}
