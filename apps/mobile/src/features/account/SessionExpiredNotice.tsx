import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionStore } from './sessionStore';
import { Notice } from '../../components/Notice';

export function SessionExpiredNotice(): ReactNode {
  const { t } = useTranslation('account');
  const { navigate } = useNavigation();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const dismissExpiry = useSessionStore((state) => state.dismissExpiry);
  if (!hasExpired) return null;

  return (
    <Notice
      tone="warning"
      message={t('expired.message')}
      action={{ label: t('signIn'), onPress: () => navigate('Account') }}
      dismissAction={{ label: t('expired.dismiss'), onPress: dismissExpiry }}
    />
  );
}
