import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { Sticker } from '../../components/stickers/Sticker';
import { colors, spacing } from '../../theme';

export function ProfilePanel({ email }: { email: string }): ReactNode {
  const { t } = useTranslation('account');

  return (
    <Panel accessible style={styles.panel}>
      <View style={styles.heading}>
        <AppText variant="caption" style={styles.label}>
          {t('signedInAs')}
        </AppText>
        <View style={styles.stamp}>
          <Sticker stickerId="stamp-heart" size={44} />
        </View>
      </View>
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3} style={styles.email}>
        {email}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingTop: spacing.sm, backgroundColor: colors.selected },
  heading: { flexDirection: 'row', alignItems: 'flex-end' },
  label: { flex: 1 },
  stamp: { marginEnd: -spacing.sm, transform: [{ rotate: '6deg' }] },
  email: { alignSelf: 'flex-start', maxWidth: '100%', writingDirection: 'ltr' },
});
