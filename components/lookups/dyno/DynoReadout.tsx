import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  findPointAt,
  OUTPUT_FORMATS,
  OUTPUT_KEYS,
  RPM_FORMAT,
  type DynoCurve,
} from '../../../models/dyno-graph/dyno-curve';
import {PAGE_MARGIN, SPACING} from '../../../stylesheets/layout';
import {AppText} from '../../common/AppText';
import {Card} from '../../common/Card';
import {ValueText} from '../shared/ValueText';
import {OUTPUT_COLORS} from '../dyno-chart/chart-style';
import {LineSwatch} from '../dyno-chart/LineSwatch';

interface ReadoutTileProps {
  label: string;
  children: ReactNode;
}

function ReadoutTile({label, children}: ReadoutTileProps): ReactElement {
  return (
    <Card accessible style={styles.tile}>
      <AppText
        variant="caption"
        color="secondaryText"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
      {children}
    </Card>
  );
}

interface DynoReadoutProps {
  curves: DynoCurve[];
  rpm: number;
}

export function DynoReadout({curves, rpm}: DynoReadoutProps): ReactElement {
  const {t} = useTranslation();
  const isComparison = curves.length > 1;
  return (
    <View testID="dyno-readout" style={styles.row}>
      <ReadoutTile label={t('lookups.outputs.rpm')}>
        <ValueText
          adjustsFontSizeToFit
          variant="number"
          metricValue={rpm}
          format={RPM_FORMAT}
        />
      </ReadoutTile>
      {OUTPUT_KEYS.map(key => (
        <ReadoutTile key={key} label={t(`lookups.outputs.${key}`)}>
          {curves.map((curve, index) => (
            <View key={index} style={styles.value}>
              {isComparison && (
                <LineSwatch curveIndex={index} color={OUTPUT_COLORS[key]} />
              )}
              <ValueText
                adjustsFontSizeToFit
                variant={isComparison ? 'smallNumber' : 'number'}
                color={OUTPUT_COLORS[key]}
                metricValue={findPointAt(curve, rpm)?.[key]}
                format={OUTPUT_FORMATS[key]}
              />
            </View>
          ))}
        </ReadoutTile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN},
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '28%',
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  value: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
