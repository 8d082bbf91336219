import { useCallback, useEffect, useState } from 'react';

import { useDependencies } from './DependenciesContext';

/** A string that is kept on the phone. It is undefined until it has loaded. */
export function useStoredPreference(name, defaultValue) {
  const { storage } = useDependencies();
  const [value, setValue] = useState();
  const key = `preference:${name}`;

  useEffect(() => {
    storage.getItem(key).then((storedValue) => setValue(storedValue ?? defaultValue));
  }, [storage, key, defaultValue]);

  const saveValue = useCallback(
    (nextValue) => {
      setValue(nextValue);
      return storage.setItem(key, nextValue);
    },
    [storage, key],
  );
  return [value, saveValue];
}
