import type {ReactElement} from 'react';
import {CountPill} from '../CountPill';
import {ListRow, type ListRowProps} from './ListRow';

interface CountRowProps extends ListRowProps {
  count: number;
}

/** A row that opens a list of `count` items. */
export function CountRow({count, ...rowProps}: CountRowProps): ReactElement {
  return (
    <ListRow trailing={<CountPill count={count} />} hasChevron {...rowProps} />
  );
}
