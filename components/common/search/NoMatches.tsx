import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';

interface NoMatchesProps {
  title: string;
  message: string;
  resetLabel: string;
  onReset: () => void;
}

export function NoMatches({
  title,
  message,
  resetLabel,
  onReset,
}: NoMatchesProps): ReactElement {
  return (
    <EmptyState icon={SearchX} title={title} message={message}>
      <Button variant="secondary" label={resetLabel} onPress={onReset} />
    </EmptyState>
  );
}
