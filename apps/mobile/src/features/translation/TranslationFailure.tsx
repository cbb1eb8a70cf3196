import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getFailure } from './failures';
import { TranslationLayout } from './TranslationLayout';
import type { RequestError, TranslationOptions } from './translationRequest';
import { useTranslationStore } from './translationStore';
import { useStartTranslation } from './useStartTranslation';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { StateView } from '../../components/StateView';
import { useAnnouncement } from '../../components/useAnnouncement';
import { spacing } from '../../theme';
import type { Card } from '../cards/card';
import { useOpenStep } from '../cards/useOpenStep';
import { QuotaCaption } from '../premium/QuotaCaption';

interface Props {
  card: Card;
  error: RequestError;
  /** The options of the failed request, which Retry repeats. */
  options: TranslationOptions;
}

export function TranslationFailure({ card, error, options }: Props): ReactNode {
  const { t } = useTranslation(['translation', 'common']);
  const openStep = useOpenStep(card.id);
  const startTranslation = useStartTranslation(card.id);
  const dismissRequest = useTranslationStore((state) => state.dismissRequest);
  const failure = getFailure(error.code);
  const message = t(`failures.${failure.name}.message`);
  useAnnouncement(message);

  const keepAction = { label: t('keepKorean'), onPress: () => dismissRequest(card.id) };
  const footer = (
    <>
      <QuotaCaption action={card.koreanText === '' ? undefined : keepAction} />
      {failure.offersPlainEngine && options.mode === 'ai' && (
        <Button
          variant="secondary"
          label={t('useLiteral')}
          onPress={() => startTranslation({ mode: 'plain' })}
        />
      )}
      {failure.needsEdit ? (
        <Button icon={Pencil} label={t('editMessage')} onPress={() => openStep('write')} />
      ) : (
        <Button
          icon={RefreshCw}
          label={t('common:retry')}
          onPress={() => startTranslation(options)}
        />
      )}
    </>
  );

  return (
    <TranslationLayout cardId={card.id} footer={footer}>
      <StateView pose="puzzled" title={t(`failures.${failure.name}.title`)} message={message}>
        {error.retryAfterSeconds !== undefined && (
          <AppText variant="bodyStrong" isCentered>
            {t('retryAfter', { count: Math.ceil(error.retryAfterSeconds / 60) })}
          </AppText>
        )}
        <Notice
          tone="neutral"
          icon={ShieldCheck}
          message={t(failure.mayBeCounted ? 'countedOnce' : 'notCounted')}
          style={styles.notice}
        />
      </StateView>
    </TranslationLayout>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.xs, marginHorizontal: -spacing.lg },
});
