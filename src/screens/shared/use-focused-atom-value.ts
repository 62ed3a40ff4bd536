import { useFocusEffect } from 'expo-router';
import { type Atom, useStore } from 'jotai';
import { useCallback, useState } from 'react';

/**
 * Like `useAtomValue`, but subscribed only while the screen is focused. A query behind a hidden
 * screen therefore does not run again after each saved round.
 */
export function useFocusedAtomValue<Value>(valueAtom: Atom<Value>): Value {
  const store = useStore();
  const [value, setValue] = useState(() => store.get(valueAtom));
  useFocusEffect(
    useCallback(() => {
      const readValue = (): void => setValue(store.get(valueAtom));
      readValue();
      return store.sub(valueAtom, readValue);
    }, [store, valueAtom]),
  );
  return value;
}
