import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, type AppTextProps } from '../../components/AppText';
import { getTextDirection, type Language } from '../../locales/languages';

/** Text in a card's language. It follows that language's direction, whatever the UI language is. */
export function SourceText(props: AppTextProps & { language: Language }): ReactNode {
  return (
    <View style={{ direction: getTextDirection(props.language) }}>
      <AppText {...props} />
    </View>
  );
}
