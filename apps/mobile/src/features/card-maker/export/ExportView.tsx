import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { FORMAT_PIXEL_SIZES } from '../design/formats';
import type { CardContent } from '../renderer/cardContent';
import { CardRenderer } from '../renderer/CardRenderer';

export interface ExportViewProps {
  content: CardContent;
  /** Receives the view to capture, once it is drawn with its photo. */
  onReady(view: View): void;
  onError(error: Error): void;
}

const PHOTO_TIMEOUT_MS = 15_000;

/** The card outside the screen, laid out so that one device pixel is one pixel of its format. */
export function ExportView({ content, onReady, onError }: ExportViewProps): ReactNode {
  const viewRef = useRef<View>(null);
  const [isPhotoPending, setIsPhotoPending] = useState(content.photo !== null);
  const handlePhotoLoad = useCallback(() => setIsPhotoPending(false), []);
  const width = FORMAT_PIXEL_SIZES[content.design.format].width / PixelRatio.get();

  useEffect(() => {
    if (isPhotoPending) {
      const error = new Error(`Photo did not load: timeoutMs=${PHOTO_TIMEOUT_MS}`);
      const timer = setTimeout(() => onError(error), PHOTO_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
    // Native views are mounted in the frame after React's commit, so the capture waits for two.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => viewRef.current && onReady(viewRef.current));
    });
    return () => cancelAnimationFrame(frameId);
  }, [isPhotoPending, onReady, onError]);

  return (
    <View aria-hidden style={[styles.offscreen, { width }]}>
      <View ref={viewRef} collapsable={false}>
        <CardRenderer content={content} width={width} onPhotoLoad={handlePhotoLoad} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', top: -10_000, pointerEvents: 'none' },
});
