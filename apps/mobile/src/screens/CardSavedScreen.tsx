import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useAnnouncement } from '../components/useAnnouncement';
import { SavedCardCelebration } from '../features/card-maker/export/SavedCardCelebration';
import { useCardDelivery } from '../features/card-maker/export/useCardDelivery';
import { PaperButton } from '../features/worksheet/PaperButton';
import { spacing } from '../theme';

export function CardSavedScreen({ route }: StaticScreenProps<{ cardId: string }>): ReactNode {
  const { cardId } = route.params;
  const { t } = useTranslation(['cardMaker', 'common']);
  const navigation = useNavigation();
  const { exportView, activeMethod, deliverCard } = useCardDelivery(cardId);
  useAnnouncement(t('saved.title'));

  return (
    <Screen
      header={<ScreenHeader />}
      contentStyle={styles.content}
      footer={
        <>
          <PaperButton cardId={cardId} />
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('common:share')}
              isBusy={activeMethod !== null}
              onPress={() => deliverCard('share')}
            />
            <Button
              label={t('common:done')}
              onPress={() => navigation.dispatch(StackActions.popToTop())}
            />
          </ButtonRow>
          {exportView}
        </>
      }
    >
      <SavedCardCelebration cardId={cardId} />
      <AppText
        role="heading"
        variant="display"
        isCentered
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {t('saved.title')}
      </AppText>
      <AppText color="textMuted" isCentered>
        {t('saved.message')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xs, paddingTop: spacing.sm },
  title: { marginTop: spacing.xl },
});
