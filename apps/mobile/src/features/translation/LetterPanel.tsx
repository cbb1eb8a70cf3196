import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AirmailStripe } from './AirmailStripe';
import { getBodyLines } from './bodyLines';
import { LetterLine } from './LetterLine';
import { getToneVerdict } from './toneCheck';
import type { Translation } from './translation';
import { Badge } from '../../components/Badge';
import { useAnnouncement } from '../../components/useAnnouncement';
import { createI18n } from '../../locales/i18n';
import { colors, panelStyle, spacing } from '../../theme';
import type { Card } from '../cards/card';
import { composeLetter } from '../cards/letter';

interface Props {
  card: Card;
  translation: Translation | undefined;
}

const TONE_BADGES = {
  polite: { tone: 'success', icon: Check },
  casual: { tone: 'warning', icon: TriangleAlert },
  literal: { tone: 'warning', icon: TriangleAlert },
  unknown: { tone: 'neutral', icon: Info },
} as const;

/** The whole letter line by line, under the result of the tone check. */
export function LetterPanel({ card, translation }: Props): ReactNode {
  const { t } = useTranslation('translation');
  const glossLanguage = translation?.sourceLang ?? card.sourceLang;
  const glossI18n = useMemo(() => createI18n(glossLanguage), [glossLanguage]);

  const { salutation, body, signOff } = composeLetter(card);
  const bodyLines = getBodyLines(body, translation);
  const lines = [
    {
      korean: salutation,
      gloss: glossI18n.t('translation:salutationGloss', { name: card.recipient.trim() }),
    },
    ...bodyLines,
    {
      korean: signOff,
      gloss: glossI18n.t('translation:signOffGloss', { name: card.senderName.trim() }),
    },
  ].filter(({ korean }) => korean !== '');

  const badgeName =
    translation?.engine === 'plain' ? 'literal' : getToneVerdict(bodyLines.map(({ tone }) => tone));
  const badgeLabel = t(`tone.${badgeName}`);
  useAnnouncement(badgeLabel);

  return (
    <View style={panelStyle}>
      <AirmailStripe />
      <View style={styles.content}>
        <Badge {...TONE_BADGES[badgeName]} label={badgeLabel} />
        {lines.map((line, index) => (
          <View key={index} style={index > 0 && styles.divider}>
            <LetterLine {...line} glossLanguage={glossLanguage} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
});
