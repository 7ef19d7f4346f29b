import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getFullName, type Variant} from '../../../models/catalogue/variant';
import {layoutStyles, PAGE_MARGIN, SPACING} from '../../../stylesheets/layout';
import {AppText} from '../../common/AppText';
import {IconButton} from '../../common/IconButton';
import {BasisBadge} from './BasisBadge';
import {LineSwatch} from '../dyno-chart/LineSwatch';

interface ComparisonLegendProps {
  variant: Variant;
  onRemove: () => void;
}

/** Names the vehicle of the dashed curves. */
export function ComparisonLegend({
  variant,
  onRemove,
}: ComparisonLegendProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={[layoutStyles.row, styles.legend]}>
      <LineSwatch curveIndex={1} />
      <AppText variant="label" style={layoutStyles.fill}>
        {getFullName(variant)}
      </AppText>
      <BasisBadge variant={variant} />
      <IconButton
        icon={X}
        color="secondaryText"
        label={t('lookups.dyno.removeComparison')}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    marginTop: -SPACING.sm,
    paddingLeft: PAGE_MARGIN,
    paddingRight: SPACING.xs,
  },
});
