import type { ReactNode } from 'react';

export function SampleCardFan(_props: { width: number }): ReactNode {
  return null;
}
