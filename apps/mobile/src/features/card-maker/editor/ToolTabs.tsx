import Image from 'lucide-react-native/icons/image';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Palette from 'lucide-react-native/icons/palette';
import Sticker from 'lucide-react-native/icons/sticker';
import Type from 'lucide-react-native/icons/type';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { BackgroundPanel } from './panels/BackgroundPanel';
import { LayoutPanel } from './panels/LayoutPanel';
import type { PanelProps } from './panels/panelProps';
import { PhotoPanel } from './panels/PhotoPanel';
import { StickerPanel } from './panels/StickerPanel';
import { TextPanel } from './panels/TextPanel';
import { usePanelMetrics } from './panels/usePanelMetrics';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { colors, pressedStyle, sizes, spacing } from '../../../theme';

/** Opening a tab selects its layer, which shows that the layer can be moved. */
const TABS = [
  { name: 'layout', icon: LayoutTemplate, Panel: LayoutPanel, layerId: null },
  { name: 'background', icon: Palette, Panel: BackgroundPanel, layerId: null },
  { name: 'stickers', icon: Sticker, Panel: StickerPanel, layerId: null },
  { name: 'photo', icon: Image, Panel: PhotoPanel, layerId: 'photo' },
  { name: 'text', icon: Type, Panel: TextPanel, layerId: 'text' },
] as const;

type Tab = (typeof TABS)[number];

const INITIAL_TAB = TABS[2];

/** The tab bar and its panel. Every panel has the same height, so the card never changes size. */
export function ToolTabs(props: PanelProps): ReactNode {
  const { t } = useTranslation('cardMaker');
  const { optionsHeight } = usePanelMetrics();
  const [currentTab, setCurrentTab] = useState<Tab>(INITIAL_TAB);

  function openTab(tab: Tab): void {
    setCurrentTab(tab);
    props.editing.selectLayer(tab.layerId);
  }

  return (
    <View style={styles.tools}>
      <View role="tablist" style={styles.tabBar}>
        {TABS.map((tab) => {
          const color = tab === currentTab ? 'primary' : 'textMuted';
          return (
            <Pressable
              key={tab.name}
              role="tab"
              aria-selected={tab === currentTab}
              onPress={() => openTab(tab)}
              style={({ pressed }) => [
                styles.tab,
                tab === currentTab && styles.currentTab,
                pressed && pressedStyle,
              ]}
            >
              <Icon icon={tab.icon} color={color} size={20} />
              <AppText
                variant="labelStrong"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {t(`tabs.${tab.name}`)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
      <View style={{ height: sizes.touchTarget + optionsHeight }}>
        <currentTab.Panel {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { borderTopWidth: sizes.outlineWidth, borderTopColor: colors.outline },
  tabBar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: spacing.xs,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  currentTab: { borderBottomColor: colors.primary },
});
