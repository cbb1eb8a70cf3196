import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { sizes, spacing } from '../theme';

interface Props {
  title?: string;
  /** Both buttons go back; 'close' is for screens that slide in from the bottom. */
  leading?: 'back' | 'close';
  /** Icon buttons fit as they are. Text needs a marginEnd of spacing.md. */
  trailing?: ReactNode;
}

export function ScreenHeader({ title, leading = 'back', trailing }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [trailingWidth, setTrailingWidth] = useState<number>(sizes.touchTarget);

  return (
    <View style={styles.header}>
      {/* Matching the trailing width centres the title; the slot shrinks when the title is long. */}
      <View style={[styles.leading, { width: trailingWidth }]}>
        <IconButton
          icon={leading === 'back' ? ChevronLeft : X}
          isDirectional
          label={t(leading)}
          onPress={navigation.goBack}
        />
      </View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="title"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View
        style={styles.trailing}
        onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
      >
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  leading: { flexShrink: 1e6, minWidth: sizes.touchTarget },
  title: { flexGrow: 1, flexShrink: 1 },
  trailing: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
