import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SourceText } from './SourceText';
import type { LineTone } from './toneCheck';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { KoreanText } from '../../components/KoreanText';
import { ListenButton } from '../../components/ListenButton';
import { Notice } from '../../components/Notice';
import { romanizeText } from '../../hangul';
import type { Language } from '../../locales/languages';
import { ltrStyle, spacing } from '../../theme';

interface Props {
  korean: string;
  gloss: string | null;
  glossLanguage: Language;
  isGlossOutdated?: boolean;
  tone?: LineTone;
}

/** One line of the letter: Korean, romanization, gloss, tone issues and a listen button. */
export function LetterLine({
  korean,
  gloss,
  glossLanguage,
  isGlossOutdated = false,
  tone,
}: Props): ReactNode {
  const { t } = useTranslation('translation');

  return (
    <View style={styles.line}>
      <View style={[styles.koreanRow, ltrStyle]}>
        <View style={styles.korean}>
          <KoreanText text={korean} />
          <AppText variant="label" color="textMuted" language="en">
            {romanizeText(korean)}
          </AppText>
        </View>
        <View style={styles.listenButton}>
          <ListenButton koreanText={korean} />
        </View>
      </View>
      {gloss === null ? (
        <AppText variant="caption" color="textMuted">
          {t('missingGloss')}
        </AppText>
      ) : (
        <SourceText language={glossLanguage} color={isGlossOutdated ? 'textMuted' : 'text'}>
          {gloss}
        </SourceText>
      )}
      {isGlossOutdated && <Badge tone="info" icon={Pencil} label={t('outdatedGloss')} />}
      {tone?.issues.map(({ kind, word }) => (
        <Notice key={kind} tone="warning" message={t(`tone.${kind}`, { word })} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: spacing.xs, paddingVertical: spacing.md },
  koreanRow: { flexDirection: 'row' },
  korean: { flex: 1 },
  // Aligns the icon, and not its touch target, with the first line and the panel's padding.
  listenButton: { marginTop: -10, marginRight: -spacing.md },
});
