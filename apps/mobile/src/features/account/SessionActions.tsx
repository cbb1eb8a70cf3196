import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { useAccountActions } from './useAccountActions';
import { useConfirmation } from '../../components/DialogProvider';
import { ListPanel } from '../../components/ListPanel';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/ToastProvider';

export function SessionActions(): ReactNode {
  const { t } = useTranslation('account');
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { signOut } = useAccountActions();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.label'),
    });
    if (isConfirmed) await signOut().catch(() => showToast(t('signOut.failed')));
  }

  return (
    <>
      <ListPanel>
        <ListRow icon={LogOut} title={t('signOut.label')} onPress={confirmSignOut} />
        <ListRow
          icon={Trash}
          color="error"
          title={t('deletion.label')}
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </ListPanel>
      {isDeleteSheetOpen && <DeleteAccountSheet onClose={() => setIsDeleteSheetOpen(false)} />}
    </>
  );
}
