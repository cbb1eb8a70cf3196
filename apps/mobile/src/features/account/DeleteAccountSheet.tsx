import CloudOff from 'lucide-react-native/icons/cloud-off';
import Mail from 'lucide-react-native/icons/mail';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountActions } from './useAccountActions';
import { useAccountRequest } from './useAccountRequest';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconLine } from '../../components/IconLine';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../components/ToastProvider';

export function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const showToast = useToast();
  const { deleteAccount } = useAccountActions();
  const { isPending, failure, runRequest } = useAccountRequest();

  async function confirmDeletion(): Promise<void> {
    const errorCode = await runRequest(async () => {
      await deleteAccount();
      showToast(t('deletion.done'));
    });
    // An expired session also returns to guest mode, which would look like a deletion.
    if (errorCode === 'invalid_session') showToast(t('deletion.signInFirst'));
  }

  /** A request that was sent cannot be cancelled, so the sheet stays to show its result. */
  function closeUnlessPending(): void {
    if (!isPending) onClose();
  }

  return (
    <Sheet
      title={t('deletion.title')}
      onClose={closeUnlessPending}
      footer={
        <>
          {failure && <Notice isPinned tone="error" message={failure.message} />}
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('common:cancel')}
              disabled={isPending}
              onPress={onClose}
            />
            <Button
              variant="destructive"
              label={t('common:delete')}
              isBusy={isPending}
              onPress={confirmDeletion}
            />
          </ButtonRow>
        </>
      }
    >
      <Notice tone="warning" message={t('deletion.subscription')} />
      <AppText role="heading" variant="bodyStrong">
        {t('deletion.removedTitle')}
      </AppText>
      <IconLine icon={Mail} tone="error" text={t('deletion.removedAccount')} />
      <IconLine icon={CloudOff} tone="error" text={t('deletion.removedBackups')} />
      <AppText role="heading" variant="bodyStrong">
        {t('deletion.keptTitle')}
      </AppText>
      <IconLine icon={ReceiptText} tone="info" text={t('deletion.keptPurchases')} />
      <IconLine icon={Smartphone} tone="success" text={t('deletion.keptCards')} />
    </Sheet>
  );
}
