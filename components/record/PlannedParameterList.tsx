import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {GroupParameter} from '../../models/parameter-group';
import {createPidChannel} from '../../models/pid-catalogue';
import type {UnitSystem} from '../../models/units';
import {useFormatter} from '../../translation/formatter-context';
import {DetailRow} from '../common/DetailRow';

interface PlannedParameterListProps {
  parameters: GroupParameter[];
  units: UnitSystem;
}

export function PlannedParameterList({
  parameters,
  units,
}: PlannedParameterListProps): ReactElement[] {
  const {t} = useTranslation();
  const formatter = useFormatter();
  return parameters.map(createPidChannel).map(channel => (
    <DetailRow
      key={channel.id}
      label={channel.name}
      value={t('record.range', {
        min: formatter.formatValue(channel.min, channel, units),
        max: formatter.formatValueWithUnit(channel.max, channel, units),
      })}
    />
  ));
}
