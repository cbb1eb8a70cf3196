import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { ScrollDividers } from '../components/ScrollDividers';
import { StateView } from '../components/StateView';
import { useTrackEvent } from '../features/analytics/analyticsStore';
import { useCardIds, useCardRepository } from '../features/cards/cardHooks';
import { CardOptionsSheet } from '../features/home/CardOptionsSheet';
import { CardRow } from '../features/home/CardRow';
import { HomeHeader } from '../features/home/HomeHeader';
import { HomeSummary } from '../features/home/HomeSummary';
import { useSettingsStore } from '../features/settings/settingsStore';
import { spacing } from '../theme';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const cards = useCardRepository();
  const cardIds = useCardIds();
  const settings = useSettingsStore((state) => state.settings);
  const trackEvent = useTrackEvent();
  const [optionsCardId, setOptionsCardId] = useState<string | null>(null);

  function startCard(): void {
    const cardId = cards.createDraft({
      sourceLang: settings.uiLang,
      senderName: settings.senderName,
    });
    trackEvent('card_created');
    navigation.navigate('Write', { cardId });
  }

  return (
    <Screen
      header={<HomeHeader />}
      footer={<Button icon={PenLine} label={t('newCard')} onPress={startCard} />}
      isScrollable={false}
      contentStyle={styles.content}
    >
      <ScrollDividers hasFooter>
        {(scrollProps) => (
          <FlatList
            {...scrollProps}
            data={cardIds}
            keyExtractor={(cardId) => cardId}
            renderItem={({ item }) => (
              <View style={styles.row}>
                <CardRow cardId={item} onOpenOptions={setOptionsCardId} />
              </View>
            )}
            ListHeaderComponent={HomeSummary}
            ListEmptyComponent={
              <StateView pose="standing" title={t('emptyTitle')} message={t('empty')} />
            }
            initialNumToRender={6}
            maxToRenderPerBatch={4}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
          />
        )}
      </ScrollDividers>
      {/* Outside the list: renaming moves the row, which would dismiss a modal inside it. */}
      {optionsCardId !== null && cardIds.includes(optionsCardId) && (
        <CardOptionsSheet cardId={optionsCardId} onClose={() => setOptionsCardId(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0 },
  list: { flexGrow: 1, paddingHorizontal: spacing.lg },
  row: { paddingBottom: spacing.md },
});
