import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { Sticker } from '../../components/stickers/Sticker';
import { colors } from '../../theme';

export function ProfilePanel({ email }: { email: string }): ReactNode {
  const { t } = useTranslation('account');

  return (
    <Panel accessible style={styles.panel}>
      <View style={styles.text}>
        <AppText variant="caption">{t('signedInAs')}</AppText>
        <AppText variant="bodyStrong" style={styles.email}>
          {email}
        </AppText>
      </View>
      <View style={styles.stamp}>
        <Sticker stickerId="stamp-heart" size={52} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.selected },
  text: { flex: 1, alignItems: 'flex-start' },
  email: { maxWidth: '100%', writingDirection: 'ltr' },
  stamp: { transform: [{ rotate: '6deg' }] },
});
