import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {EcuMatch} from '../../../models/catalogue/catalogue-search';
import {getFullName} from '../../../models/catalogue/variant';
import {mergeYearRanges} from '../../../models/catalogue/year-range';
import {getCatalogue} from '../../../services/reference/vehicle-catalogue';
import {joinDetails} from '../../../translation/formatter';
import {ListRow} from '../../common/list/ListRow';
import {formatYears} from '../shared/catalogue-text';

export function EcuInfoRow({ecu, variant}: EcuMatch): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const subtitle = variant
    ? t('lookups.ecu.fittedTo', {
        vehicle: `${getFullName(variant)} ${variant.engine}`,
      })
    : joinDetails(
        ecu.manufacturer,
        ecu.processors?.join(', '),
        formatYears(mergeYearRanges(getCatalogue().getEcuFitments(ecu.id))),
      );
  return (
    <ListRow
      title={ecu.name}
      subtitle={subtitle}
      hasChevron
      onPress={() => navigation.navigate('EcuInfo', {ecuId: ecu.id})}
    />
  );
}
