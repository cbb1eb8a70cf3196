import { useCallback, useEffect, useState } from 'react';
import type { ZodType } from 'zod';

import { usePersistence } from '../../storage/persistenceHooks';

/**
 * Returns the value of the record or file called name, and the function that replaces it. The
 * value is undefined while it loads, and null if none is stored.
 */
export function useStoredValue<Value>(
  storageType: 'record' | 'file',
  name: string,
  schema: ZodType<Value>,
): [Value | null | undefined, (value: Value) => void] {
  const persistence = usePersistence();
  const loadValue = storageType === 'record' ? persistence.loadRecord : persistence.loadFile;
  const saveValue = storageType === 'record' ? persistence.saveRecord : persistence.saveFile;
  const [value, setValue] = useState<Value | null>();

  useEffect(() => {
    void loadValue(name, schema).then(setValue);
  }, [loadValue, name, schema]);

  const replaceValue = useCallback(
    (newValue: Value) => {
      setValue(newValue);
      saveValue(name, newValue);
    },
    [saveValue, name],
  );

  return [value, replaceValue];
}
