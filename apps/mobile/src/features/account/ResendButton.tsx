import { type ReactNode, useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../components/TextButton';
import { useServices } from '../../services/services';

const SECOND_MS = 1000;

interface Props {
  resendAt: Date;
  disabled: boolean;
  onPress(): void;
}

/** Counts down by the clock, because timers pause while the user is in the mail app. */
export function ResendButton({ resendAt, disabled, onPress }: Props): ReactNode {
  const { t } = useTranslation('account');
  const { clock } = useServices();
  const [, incrementTickCount] = useReducer((tickCount: number) => tickCount + 1, 0);
  const seconds = Math.ceil((resendAt.getTime() - clock.getNow().getTime()) / SECOND_MS);
  const isCountingDown = seconds > 0;

  useEffect(() => {
    if (!isCountingDown) return;
    const timer = setInterval(incrementTickCount, SECOND_MS);
    return () => clearInterval(timer);
  }, [isCountingDown]);

  return (
    <TextButton
      label={isCountingDown ? t('code.resendIn', { seconds }) : t('code.resend')}
      disabled={disabled || isCountingDown}
      onPress={onPress}
    />
  );
}
