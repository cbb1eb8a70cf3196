import { type ReactNode, useState } from 'react';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import type { CodeDelivery } from './useAccountActions';

export function SignInFlow(): ReactNode {
  const [initialEmail, setInitialEmail] = useState('');
  const [delivery, setDelivery] = useState<CodeDelivery | null>(null);

  if (delivery === null) return <EmailStep initialEmail={initialEmail} onCodeSent={setDelivery} />;

  return (
    <CodeStep
      delivery={delivery}
      onCodeSent={setDelivery}
      onChangeEmail={() => {
        setInitialEmail(delivery.email);
        setDelivery(null);
      }}
    />
  );
}
