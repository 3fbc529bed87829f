import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 200;

/** Returns `text` once typing has paused, so that a search does not run on every keystroke. */
export function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text]);
  return debouncedText;
}
