import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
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
  const scrollRef = useRef<ScrollView>(null);
  const formOffsetRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollTo({ y: formOffsetRef.current }),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Screen
      header={<ScreenHeader title={t('account')} />}
      footer={submitButton}
      scrollRef={scrollRef}
    >
      {introduction}
      <View
        style={styles.form}
        onLayout={(event) => {
          formOffsetRef.current = event.nativeEvent.layout.y;
          // The keyboard of the previous step can still be open, and then no event follows.
          if (Keyboard.isVisible()) scrollRef.current?.scrollTo({ y: formOffsetRef.current });
        }}
      >
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
