import { memo, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgAst } from 'react-native-svg';

import { parsePage } from './parsePage';
import { ltrStyle, panelStyle, pastels } from '../../../theme';
import type { PrintSheet } from '../sheets/sheet';

interface Props {
  sheet: PrintSheet;
  pageIndex: number;
  width: number;
  height: number;
}

/** One page of sheet, drawn from the SVG that is printed. */
export const PagePreview = memo(function PagePreview({
  sheet,
  pageIndex,
  width,
  height,
}: Props): ReactNode {
  const { t } = useTranslation('worksheet');
  const ast = useMemo(() => parsePage(sheet.renderPage(pageIndex)), [sheet, pageIndex]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('print.pagePreview', { page: pageIndex + 1 })}
      style={[styles.page, ltrStyle, { width, height }]}
    >
      <SvgAst ast={ast} override={{ width: '100%', height: '100%' }} />
    </View>
  );
});

const styles = StyleSheet.create({
  page: { ...panelStyle, borderRadius: 0, backgroundColor: pastels.white },
});
