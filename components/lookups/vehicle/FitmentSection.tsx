import {useNavigation} from '@react-navigation/native';
import Cpu from 'lucide-react-native/icons/cpu';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Variant} from '../../../models/catalogue/variant';
import {getCatalogue} from '../../../services/reference/vehicle-catalogue';
import {PAGE_MARGIN, SPACING} from '../../../stylesheets/layout';
import {joinDetails} from '../../../translation/formatter';
import {Icon} from '../../common/Icon';
import {ListRow} from '../../common/list/ListRow';
import {SectionHeader} from '../../common/list/SectionHeader';
import {Notice} from '../../common/Notice';
import {formatYears} from '../shared/catalogue-text';

/** A variant's ECUs, each with the evidence for the fitment. */
export function FitmentSection({variant}: {variant: Variant}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const fitments = getCatalogue().getVariantFitments(variant.id);
  const hasUnverifiedFitment = fitments.some(
    ({evidence}) => evidence === 'model-recalled',
  );
  return (
    <>
      <SectionHeader
        title={t('lookups.vehicle.ecus', {count: fitments.length})}
      />
      {fitments.map(fitment => {
        const ecu = getCatalogue().getEcu(fitment.ecuId);
        return (
          <ListRow
            key={fitment.id}
            leading={<Icon icon={Cpu} color="accent" />}
            title={`${ecu.manufacturer} ${ecu.name}`}
            subtitle={joinDetails(
              t(`lookups.vehicle.evidence.${fitment.evidence}`),
              fitments.length > 1 && formatYears(fitment),
            )}
            hasChevron
            onPress={() => navigation.navigate('EcuInfo', {ecuId: ecu.id})}
          />
        );
      })}
      <View style={styles.notice}>
        <Notice
          tone={hasUnverifiedFitment ? 'warning' : 'neutral'}
          message={t('lookups.vehicle.confirmLabel')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notice: {paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.md},
});
