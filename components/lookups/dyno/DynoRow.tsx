import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getFullName, type Variant} from '../../../models/catalogue/variant';
import {OUTPUT_FORMATS} from '../../../models/dyno-graph/dyno-curve';
import {ListRow} from '../../common/list/ListRow';
import {formatEngineDetails} from '../shared/catalogue-text';
import {ValueText} from '../shared/ValueText';
import {BasisBadge} from './BasisBadge';

interface DynoRowProps {
  variant: Variant;
  onPress: () => void;
}

export function DynoRow({variant, onPress}: DynoRowProps): ReactElement {
  return (
    <ListRow
      title={getFullName(variant)}
      subtitle={formatEngineDetails(variant)}
      trailing={
        <View style={styles.trailing}>
          <ValueText
            variant="smallNumber"
            metricValue={variant.powerKw}
            format={OUTPUT_FORMATS.powerKw}
          />
          <BasisBadge variant={variant} />
        </View>
      }
      hasChevron
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: {alignItems: 'flex-end', gap: 2},
});
