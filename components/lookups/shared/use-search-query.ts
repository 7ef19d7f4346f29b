import {useState} from 'react';

interface SearchQuery {
  /**
   * The trimmed text. Do not pass it through `useDeferredValue`: FlashList updates its row indexes
   * during render, so an interrupted render leaves them beyond the end of the current data.
   */
  query: string;
  fieldProps: {value: string; onChangeText: (text: string) => void};
  clearQuery: () => void;
}

export function useSearchQuery(): SearchQuery {
  const [text, setText] = useState('');
  return {
    query: text.trim(),
    fieldProps: {value: text, onChangeText: setText},
    clearQuery: () => setText(''),
  };
}
