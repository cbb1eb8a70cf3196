import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import { CODE_LENGTH } from './signInInput';
import { SignInLayout } from './SignInLayout';
import { type CodeDelivery, useAccountActions } from './useAccountActions';
import { useAccountRequest } from './useAccountRequest';
import { Button } from '../../components/Button';
import { MascotIntroduction } from '../../components/MascotIntroduction';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { useToast } from '../../components/ToastProvider';
import { spacing } from '../../theme';

interface Props {
  delivery: CodeDelivery;
  onCodeSent(delivery: CodeDelivery): void;
  onChangeEmail(): void;
}

export function CodeStep({ delivery, onCodeSent, onChangeEmail }: Props): ReactNode {
  const { t } = useTranslation('account');
  const showToast = useToast();
  const { sendCode, verifyCode } = useAccountActions();
  const { isPending, failure, runRequest, clearFailure } = useAccountRequest();
  const [code, setCode] = useState('');
  const { email, resendAt } = delivery;
  const isCodeInvalid = failure?.code === 'invalid_code';

  async function submitCode(submittedCode: string): Promise<void> {
    const errorCode = await runRequest(() => verifyCode(email, submittedCode));
    if (errorCode === 'invalid_code') setCode('');
  }

  function changeCode(newCode: string): void {
    if (newCode === code) return;
    setCode(newCode);
    clearFailure();
    if (newCode.length === CODE_LENGTH) void submitCode(newCode);
  }

  async function resendCode(): Promise<void> {
    onCodeSent(await sendCode(email));
    setCode('');
    showToast(t('code.resent'));
  }

  return (
    <SignInLayout
      introduction={
        <MascotIntroduction
          pose={failure ? 'puzzled' : 'flying'}
          stickerIds={['envelope', 'stamp-heart']}
          title={t('code.title')}
          message={t('code.message', { email })}
        />
      }
      submitButton={
        <Button
          label={t('signIn')}
          disabled={code.length < CODE_LENGTH}
          isBusy={isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <CodeField
        code={code}
        errorMessage={isCodeInvalid ? failure.message : undefined}
        onChange={changeCode}
      />
      {failure && !isCodeInvalid && <Notice tone="error" message={failure.message} />}
      <View style={styles.actions}>
        <ResendButton
          resendAt={resendAt}
          disabled={isPending}
          onPress={() => runRequest(resendCode)}
        />
        <TextButton label={t('code.changeEmail')} disabled={isPending} onPress={onChangeEmail} />
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
