import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { PagePreview } from './PagePreview';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useLayoutSize } from '../../../components/useLayoutSize';
import { clamp } from '../../../hangul/geometry';
import { spacing } from '../../../theme';
import { fitSize } from '../../card-maker/design/formats';
import type { PrintSheet } from '../sheets/sheet';

const INITIAL_SIZE = { width: 320, height: 240 };

/** The pages of sheet, one at a time. Only the pages near the visible one are rendered. */
export function SheetPager({ sheet }: { sheet: PrintSheet }): ReactNode {
  const { t } = useTranslation('worksheet');
  const listRef = useRef<FlatList<number>>(null);
  const [{ width, height }, handleLayout] = useLayoutSize(INITIAL_SIZE);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const pageIndex = clamp(scrolledIndex, 0, sheet.pageCount - 1);
  const pageSize = fitSize(sheet.paper, {
    width: width - 2 * spacing.lg,
    height: height - 2 * spacing.md,
  });

  function showPage(index: number): void {
    setScrolledIndex(index);
    listRef.current?.scrollToOffset({ offset: index * height, animated: false });
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={[...Array(sheet.pageCount).keys()]}
        keyExtractor={String}
        renderItem={({ index }) => (
          <View style={[styles.slot, { height }]}>
            <PagePreview sheet={sheet} pageIndex={index} {...pageSize} />
          </View>
        )}
        getItemLayout={(_data, index) => ({ index, length: height, offset: index * height })}
        pagingEnabled
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        windowSize={3}
        onLayout={handleLayout}
        // A notice below the list changes the height of every page.
        onContentSizeChange={() => showPage(pageIndex)}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.y / height))
        }
        style={styles.list}
      />
      {sheet.pageCount > 1 && (
        <View style={styles.controls}>
          <IconButton
            icon={ChevronUp}
            label={t('print.previousPage')}
            disabled={pageIndex === 0}
            onPress={() => showPage(pageIndex - 1)}
          />
          <AppText variant="captionStrong" maxFontSizeMultiplier={1.3}>
            {t('print.page', { page: pageIndex + 1, total: sheet.pageCount })}
          </AppText>
          <IconButton
            icon={ChevronDown}
            label={t('print.nextPage')}
            disabled={pageIndex === sheet.pageCount - 1}
            onPress={() => showPage(pageIndex + 1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Large text can take all the free space, and the page size must stay positive.
  list: { flex: 1, minHeight: 3 * spacing.md },
  slot: { alignItems: 'center', justifyContent: 'center' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -spacing.sm,
  },
});
