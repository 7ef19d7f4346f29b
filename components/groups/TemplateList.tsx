import type {LucideIcon} from 'lucide-react-native';
import Droplets from 'lucide-react-native/icons/droplets';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {describeEcu} from '../../models/ecu';
import {
  createTemplateParameters,
  TEMPLATE_IDS,
  type TemplateId,
} from '../../models/groups/group-templates';
import type {GroupFields} from '../../models/parameter-group';
import {useAppSelector} from '../../store/hooks';
import {selectCurrentEcu} from '../../store/record-selectors';
import {CountPill} from '../common/CountPill';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/list/ListRow';
import {SectionHeader} from '../common/list/SectionHeader';
import {SupportBadge} from './SupportBadge';

const TEMPLATE_ICONS: Record<TemplateId, LucideIcon> = {
  pull: Gauge,
  fuelTrims: Droplets,
  warmUp: Thermometer,
  diesel: Fuel,
};

export type GroupTemplate = Pick<GroupFields, 'name' | 'parameters'>;

interface TemplateListProps {
  onSelect: (template: GroupTemplate) => void;
}

export function TemplateList({onSelect}: TemplateListProps): ReactElement {
  const {t} = useTranslation();
  const ecu = useAppSelector(selectCurrentEcu);
  return (
    <>
      <SectionHeader
        title={t('groups.templates.title')}
        description={
          ecu && t('groups.templates.filtered', {ecu: describeEcu(ecu)})
        }
      />
      {TEMPLATE_IDS.map(templateId => {
        const name = t(`groups.templates.${templateId}.name`);
        const parameters = createTemplateParameters(templateId, ecu);
        const isAvailable = parameters.length > 0;
        return (
          <ListRow
            key={templateId}
            title={name}
            subtitle={t(`groups.templates.${templateId}.description`)}
            leading={<Icon icon={TEMPLATE_ICONS[templateId]} color="accent" />}
            trailing={
              isAvailable ? (
                <CountPill count={parameters.length} />
              ) : (
                <SupportBadge support="unsupported" />
              )
            }
            disabled={!isAvailable}
            onPress={() => onSelect({name, parameters})}
          />
        );
      })}
    </>
  );
}
