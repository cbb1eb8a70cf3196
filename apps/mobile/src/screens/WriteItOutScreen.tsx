import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/AppText';
import { LoadingView } from '../components/LoadingView';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { StateView } from '../components/StateView';
import { useCardEditor } from '../features/card-maker/editor/useCardEditor';
import { InkWriter } from '../features/card-maker/ink/InkWriter';
import { useInkCells } from '../features/card-maker/ink/useInkCells';
import { getWritableCharacters } from '../features/card-maker/text/cardLetter';
import { useCardLetter } from '../features/card-maker/text/useCardLetter';
import { spacing } from '../theme';

export function WriteItOutScreen({ route }: StaticScreenProps<{ cardId: string }>): ReactNode {
  const { cardId } = route.params;
  const { t } = useTranslation(['ink', 'common']);
  const navigation = useNavigation();
  const editor = useCardEditor(cardId);
  const letter = useCardLetter(cardId);
  const cells = useInkCells(cardId, letter);
  const characters = useMemo(() => getWritableCharacters(letter), [letter]);

  function renderContent(): ReactNode {
    if (characters.length === 0)
      return <StateView pose="puzzled" title={t('emptyTitle')} message={t('empty')} />;
    if (!editor || !cells) return <LoadingView />;
    return (
      <InkWriter
        editor={editor}
        letter={letter}
        characters={characters}
        cells={cells}
        onFinish={navigation.goBack}
      />
    );
  }

  const counter = cells && characters.length > 0 && (
    <AppText
      variant="captionStrong"
      color="textMuted"
      maxFontSizeMultiplier={1.3}
      style={styles.counter}
    >
      {t('common:characterCount', { length: cells.size, limit: characters.length })}
    </AppText>
  );

  return (
    <Screen header={<ScreenHeader title={t('title')} trailing={counter} />} isScrollable={false}>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  counter: { marginStart: spacing.sm, marginEnd: spacing.md },
});
