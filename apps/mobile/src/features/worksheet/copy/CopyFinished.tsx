import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { KoreanText } from '../../../components/KoreanText';
import { MascotIntroduction } from '../../../components/MascotIntroduction';
import { Panel } from '../../../components/Panel';
import { Screen } from '../../../components/Screen';
import { TextButton } from '../../../components/TextButton';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useCard } from '../../cards/cardHooks';
import { getLetterText } from '../../cards/letter';

interface Props {
  cardId: string;
  header: ReactNode;
  onRestart(): void;
}

/** The end of copy mode. It shows the whole letter, to compare with the paper. */
export function CopyFinished({ cardId, header, onRestart }: Props): ReactNode {
  const { t } = useTranslation(['worksheet', 'common']);
  const navigation = useNavigation();
  const letterText = getLetterText(useCard(cardId));
  useAnnouncement(t('copy.finishedTitle'));

  return (
    <Screen
      contentStyle={styles.content}
      header={header}
      footer={
        <>
          <Button label={t('common:done')} onPress={navigation.goBack} />
          <TextButton label={t('copy.restart')} onPress={onRestart} />
        </>
      }
    >
      <MascotIntroduction
        pose="cheering"
        stickerIds={['envelope', 'heart']}
        title={t('copy.finishedTitle')}
        message={t('copy.finishedMessage')}
      />
      <Panel>
        <KoreanText text={letterText} />
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
