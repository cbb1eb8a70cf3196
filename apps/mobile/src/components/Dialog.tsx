import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Overlay } from './Overlay';
import { Panel } from './Panel';
import { ScrollDividers } from './ScrollDividers';
import { spacing } from '../theme';

export interface DialogOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to Cancel. */
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Props extends DialogOptions {
  onResult(isConfirmed: boolean): void;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onResult,
}: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Overlay onClose={() => onResult(false)} style={styles.overlay}>
      <Panel
        role="alertdialog"
        collapsable={false}
        onAccessibilityEscape={() => onResult(false)}
        style={styles.dialog}
      >
        <View style={styles.content}>
          <ScrollDividers hasFooter>
            {(scrollProps) => (
              <ScrollView {...scrollProps} contentContainerStyle={styles.text}>
                <AppText role="heading" variant="title">
                  {title}
                </AppText>
                <AppText color="textMuted">{message}</AppText>
              </ScrollView>
            )}
          </ScrollDividers>
        </View>
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('cancel')}
            onPress={() => onResult(false)}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => onResult(true)}
          />
        </ButtonRow>
      </Panel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  dialog: { flexShrink: 1, width: '100%', maxWidth: 400, gap: spacing.lg },
  content: { flexShrink: 1 },
  text: { gap: spacing.sm },
});
