import {useState} from 'react';

interface SearchQuery {
  /** The trimmed text. */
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
