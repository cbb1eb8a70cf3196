import { useEffect, useState } from 'react';

import { useServices } from '../../../services/services';
import { getPhotoPath } from '../../cards/cardPhoto';
import type { CardDesign } from '../design/cardDesign';

/** Returns the URI of the design's photo file: undefined while loading, null if there is none. */
export function usePhotoUri(
  cardId: string,
  design: CardDesign | undefined,
): string | null | undefined {
  const { fileStorage } = useServices();
  const path = design?.photoUri ? getPhotoPath(cardId, design.photoUri) : null;
  const [result, setResult] = useState<{ path: string; uri: string | null }>();

  // design is a dependency because a restored backup can bring back a file that was missing.
  useEffect(() => {
    if (path === null) return;
    let isCurrent = true;
    void fileStorage
      .getUri(path)
      .catch(() => null)
      .then((uri) => {
        if (!isCurrent) return;
        setResult((last) => (last?.path === path && last.uri === uri ? last : { path, uri }));
      });
    return () => {
      isCurrent = false;
    };
  }, [fileStorage, path, design]);

  if (path === null) return null;
  return result?.path === path ? result.uri : undefined;
}
