import {useNavigation} from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getFullName,
  getVariantName,
  type Variant,
} from '../../../models/catalogue/variant';
import {
  hasDynoCurve,
  OUTPUT_FORMATS,
} from '../../../models/dyno-graph/dyno-curve';
import {getCatalogue} from '../../../services/reference/vehicle-catalogue';
import {Icon} from '../../common/Icon';
import {ListRow} from '../../common/list/ListRow';
import {formatEcuNames, formatEngineDetails} from './catalogue-text';
import {ValueText} from './ValueText';

interface VariantRowProps {
  variant: Variant;
  showsMake?: boolean;
  /** The ECU names take the space of the dyno graph icon. */
  showsEcus?: boolean;
}

/** A row that opens a variant's page. */
export function VariantRow({
  variant,
  showsMake = false,
  showsEcus = false,
}: VariantRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const details = formatEngineDetails(variant);
  const ecuLine = t('lookups.vehicle.ecuNames', {
    names: formatEcuNames(variant),
  });
  return (
    <ListRow
      title={showsMake ? getFullName(variant) : getVariantName(variant)}
      subtitle={showsEcus ? `${ecuLine}\n${details}` : details}
      trailing={
        <>
          {!showsEcus && hasDynoCurve(getCatalogue(), variant) && (
            <Icon icon={ChartLine} color="accent" size={18} />
          )}
          <ValueText
            variant="smallNumber"
            metricValue={variant.powerKw}
            format={OUTPUT_FORMATS.powerKw}
          />
        </>
      }
      hasChevron
      onPress={() =>
        navigation.navigate('RefVehicle', {refVehicleId: variant.id})
      }
    />
  );
}
