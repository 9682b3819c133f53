import { useCallback, useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

/** Selects the text of a field, so that typing replaces it. Call `clearSelection` on each edit. */
export function useTextSelection() {
  const inputRef = useRef<TextInput>(null);
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  useEffect(() => {
    if (selection) inputRef.current?.focus();
  }, [selection]);
  const selectText = useCallback(
    (text: string) => setSelection({ start: 0, end: text.length }),
    [],
  );
  return { inputRef, selection, selectText, clearSelection: () => setSelection(undefined) };
}
