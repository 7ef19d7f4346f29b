import {useDeferredValue, useState} from 'react';

interface SearchQuery {
  /** The trimmed text. It lags behind the field while results render, so that typing stays responsive. */
  query: string;
  fieldProps: {value: string; onChangeText: (text: string) => void};
  clearQuery: () => void;
}

export function useSearchQuery(): SearchQuery {
  const [text, setText] = useState('');
  return {
    query: useDeferredValue(text.trim()),
    fieldProps: {value: text, onChangeText: setText},
    clearQuery: () => setText(''),
  };
}
