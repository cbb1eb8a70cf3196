import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReviewHeader } from './ReviewHeader';
import { ReviewResultRow } from './ReviewResultRow';
import { useReviewStore } from './reviewStore';
import { Button } from '../../components/Button';
import { ListPanel } from '../../components/ListPanel';
import { MascotIntroduction } from '../../components/MascotIntroduction';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';

/** The new interval of each reviewed jamo. */
export function ReviewSummary({ jamoList }: { jamoList: string[] }): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const { goBack } = useNavigation();
  const items = useReviewStore((state) => state.items);
  useAnnouncement(t('summary.title'));

  return (
    <Screen
      contentStyle={styles.content}
      header={<ReviewHeader />}
      footer={<Button label={t('common:done')} onPress={goBack} />}
    >
      <MascotIntroduction
        pose="cheering"
        stickerIds={['star', 'heart']}
        title={t('summary.title')}
        message={t('summary.message')}
      />
      <ListPanel>
        {jamoList.map((jamo) => (
          <ReviewResultRow key={jamo} item={items[jamo]} />
        ))}
      </ListPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
