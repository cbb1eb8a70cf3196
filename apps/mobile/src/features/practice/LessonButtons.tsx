import type { LucideIcon } from 'lucide-react-native';
import Eraser from 'lucide-react-native/icons/eraser';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PenLine from 'lucide-react-native/icons/pen-line';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { LessonAction } from './lessonGuidance';
import { Button, type ButtonVariant } from '../../components/Button';
import { spacing } from '../../theme';

interface Props {
  actions: LessonAction[];
  handlers: Record<LessonAction, () => void>;
}

const APPEARANCES: Record<LessonAction, { variant: ButtonVariant; icon?: LucideIcon }> = {
  replay: { variant: 'secondary', icon: Play },
  trace: { variant: 'primary', icon: PenLine },
  clear: { variant: 'secondary', icon: Eraser },
  retry: { variant: 'primary' },
  rewrite: { variant: 'secondary', icon: RotateCcw },
  hint: { variant: 'primary', icon: Lightbulb },
  defer: { variant: 'secondary' },
  next: { variant: 'primary' },
};

/** In a narrower window, or with larger text, an icon would wrap a long label onto two lines. */
const MIN_WIDTH_WITH_ICONS = 360;

/** Unlike ButtonRow, it never stacks its buttons, because the screen cannot scroll. */
export function LessonButtons({ actions, handlers }: Props): ReactNode {
  const { t } = useTranslation('practice');
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_WITH_ICONS;

  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <Button
          key={action}
          variant={APPEARANCES[action].variant}
          icon={hasIcons ? APPEARANCES[action].icon : undefined}
          label={t(`actions.${action}`)}
          onPress={handlers[action]}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.md },
  button: { flex: 1 },
});
