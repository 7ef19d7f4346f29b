import type {ReactElement} from 'react';
import {CountPill} from '../../common/CountPill';
import {ListRow} from '../../common/ListRow';

interface CountRowProps {
  title: string;
  subtitle?: string;
  count: number;
  onPress: () => void;
}

/** A row that opens a list of `count` vehicles. */
export function CountRow({count, ...rowProps}: CountRowProps): ReactElement {
  return (
    <ListRow trailing={<CountPill count={count} />} hasChevron {...rowProps} />
  );
}
