import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  StackActions,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { RootStack } from './RootStack';
import type { RootStackParameters } from './types';
import { useCardRepository } from '../features/cards/cardHooks';
import { useTextDirection } from '../locales/useLanguage';
import { colors } from '../theme';

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

export function AppNavigator({ initialState }: { initialState?: InitialState }): ReactNode {
  const cards = useCardRepository();
  const direction = useTextDirection();
  const navigationRef = useNavigationContainerRef<RootStackParameters>();

  useEffect(() => {
    /** Backup deletes a card that was deleted on another phone, even while it is open here. */
    function closeDeletedCard(): void {
      const parameters = navigationRef.getCurrentRoute()?.params;
      if (
        parameters &&
        'cardId' in parameters &&
        cards.getCardStore(parameters.cardId).getState().isDeleted
      ) {
        navigationRef.dispatch(StackActions.popToTop());
      }
    }
    return cards.listStore.subscribe(closeDeletedCard);
  }, [cards, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      direction={direction}
      initialState={initialState}
    >
      <RootStack />
    </NavigationContainer>
  );
}
