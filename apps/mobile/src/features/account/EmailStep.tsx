import { useNavigation } from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useSessionStore } from './sessionStore';
import { parseEmailAddress } from './signInInput';
import { SignInLayout } from './SignInLayout';
import { type CodeDelivery, useAccountActions } from './useAccountActions';
import { useAccountRequest } from './useAccountRequest';
import { ApiError } from '../../api/apiError';
import { Button } from '../../components/Button';
import { IconLine } from '../../components/IconLine';
import { MascotIntroduction } from '../../components/MascotIntroduction';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { ltrStyle, spacing } from '../../theme';

interface Props {
  initialEmail: string;
  onCodeSent(delivery: CodeDelivery): void;
}

export function EmailStep({ initialEmail, onCodeSent }: Props): ReactNode {
  const { t } = useTranslation(['account', 'settings']);
  const { navigate } = useNavigation();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const { sendCode } = useAccountActions();
  const { isPending, failure, runRequest, clearFailure } = useAccountRequest();
  const [emailText, setEmailText] = useState(initialEmail);
  const isEmailInvalid = failure?.code === 'invalid_email';

  function submitEmail(): void {
    void runRequest(async () => {
      const email = parseEmailAddress(emailText);
      if (email === null) throw new ApiError('invalid_email');
      // The code step avoids only a keyboard that opens after it has mounted.
      Keyboard.dismiss();
      onCodeSent(await sendCode(email));
    });
  }

  return (
    <SignInLayout
      introduction={
        <MascotIntroduction
          pose="standing"
          stickerIds={['cloud', 'heart']}
          title={t('email.title')}
          message={t(hasExpired ? 'expired.message' : 'email.message')}
        />
      }
      submitButton={
        <Button icon={Mail} label={t('email.submit')} isBusy={isPending} onPress={submitEmail} />
      }
    >
      <TextField
        label={t('email.label')}
        placeholder="fan@example.com"
        defaultValue={initialEmail}
        errorMessage={isEmailInvalid ? failure.message : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={(text) => {
          setEmailText(text);
          clearFailure();
        }}
        onSubmitEditing={submitEmail}
        style={[styles.input, ltrStyle]}
      />
      {failure && !isEmailInvalid && <Notice tone="error" message={failure.message} />}
      <Panel style={styles.benefits}>
        <IconLine icon={CloudCheck} tone="success" text={t('benefits.backup')} />
        <IconLine icon={Sparkles} tone="warning" text={t('benefits.premium')} />
        <IconLine icon={KeyRound} tone="info" text={t('benefits.noPassword')} />
      </Panel>
      <TextButton label={t('settings:privacy')} onPress={() => navigate('Privacy')} />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'left', writingDirection: 'ltr' },
  benefits: { marginTop: spacing.xs },
});
