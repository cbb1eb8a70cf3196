import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function WriteScreen(_props: StaticScreenProps<{ cardId: string }>): ReactNode {
  return null;
}
