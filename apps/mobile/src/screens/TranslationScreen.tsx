import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function TranslationScreen(_props: StaticScreenProps<{ cardId: string }>): ReactNode {
  return null;
}
