import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { AddressTermSheet } from './AddressTermSheet';
import { useCardTextField } from './useCardTextField';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { TextField } from '../../components/TextField';
import { colors, pressedStyle, sizes, spacing } from '../../theme';
import type { Card } from '../cards/card';
import { ADDRESS_TERM_WORDS } from '../cards/letter';

/** The recipient's name, with the button that selects the address term. */
export function RecipientField({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation('write');
  const { inputKey, ...fieldProps } = useCardTextField(card, 'recipient');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const termName = t(`addressTerms.${card.addressTerm}.name`);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  const termButton = (
    <Pressable
      role="button"
      aria-label={t('addressTermLabel', { term: termName })}
      onPress={openSheet}
      style={({ pressed }) => [styles.termButton, pressed && pressedStyle]}
    >
      <View style={styles.term}>
        <AppText variant="captionStrong" maxFontSizeMultiplier={1.3} style={styles.termLabel}>
          {`${ADDRESS_TERM_WORDS[card.addressTerm]} · ${termName}`}
        </AppText>
        <Icon icon={ChevronDown} size={16} />
      </View>
    </Pressable>
  );

  return (
    <>
      <TextField
        key={inputKey}
        {...fieldProps}
        label={t('recipient')}
        placeholder={t('recipientPlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        trailing={termButton}
      />
      {isSheetOpen && <AddressTermSheet card={card} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  termButton: {
    maxWidth: '55%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingEnd: spacing.sm,
  },
  term: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs + 2,
    backgroundColor: colors.surfaceMuted,
    borderRadius: sizes.radiusSmall,
  },
  termLabel: { flexShrink: 1 },
});
