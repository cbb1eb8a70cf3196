import type { ReactNode } from 'react';

export function JamoPracticeScreen(): ReactNode {
  return null;
}
