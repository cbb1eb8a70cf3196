import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useKeyboardScroll } from '../../components/useKeyboardScroll';
import { spacing } from '../../theme';

interface Props {
  introduction: ReactNode;
  submitButton: ReactNode;
  /** The field first, then its error. */
  children: ReactNode;
}

/** A sign-in step. It scrolls its field to the top when the keyboard opens. */
export function SignInLayout({ introduction, submitButton, children }: Props): ReactNode {
  const { t } = useTranslation('settings');
  const { scrollRef, handleFieldLayout } = useKeyboardScroll();

  return (
    <Screen
      header={<ScreenHeader title={t('account')} />}
      footer={submitButton}
      scrollRef={scrollRef}
    >
      {introduction}
      <View style={styles.form} onLayout={handleFieldLayout}>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
