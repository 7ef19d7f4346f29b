import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {RefEcu} from '../../../models/catalogue/schemas';
import {PAGE_MARGIN, SPACING} from '../../../stylesheets/layout';
import {AppText} from '../../common/AppText';
import {Card} from '../../common/Card';
import {useEcuFacts} from '../shared/use-ecu-facts';

const MAX_TILE_COUNT = 4;

export function EcuFactTiles({ecu}: {ecu: RefEcu}): ReactElement {
  const facts = useEcuFacts(ecu).slice(0, MAX_TILE_COUNT);
  return (
    <View style={styles.grid}>
      {facts.map(({label, value}) => (
        <Card key={label} accessible style={styles.tile}>
          <AppText variant="caption" color="accent">
            {label}
          </AppText>
          <AppText>{value}</AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN,
  },
  tile: {flexGrow: 1, width: '40%', paddingVertical: SPACING.sm},
});
