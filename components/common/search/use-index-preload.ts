import {useEffect} from 'react';

const PRELOAD_DELAY_MS = 300;

/** Builds a search index after the first frame and before the first keystroke. */
export function useIndexPreload(buildIndex: () => void): void {
  useEffect(() => {
    const timeout = setTimeout(buildIndex, PRELOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [buildIndex]);
}
