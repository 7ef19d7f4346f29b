import type {ReactElement} from 'react';
import type {GroupParameter} from '../../models/parameter-group';
import {createPidChannel} from '../../models/pid-catalogue';
import type {UnitSystem} from '../../models/units';
import {useFormatter} from '../../translation/formatter-context';
import {DetailRow} from '../common/list/DetailRow';

interface PlannedParameterListProps {
  parameters: GroupParameter[];
  units: UnitSystem;
}

export function PlannedParameterList({
  parameters,
  units,
}: PlannedParameterListProps): ReactElement[] {
  const formatter = useFormatter();
  return parameters
    .map(createPidChannel)
    .map(channel => (
      <DetailRow
        key={channel.id}
        label={channel.name}
        value={formatter.formatInterval(channel, channel, units)}
      />
    ));
}
