import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {describeEcu} from '../../../models/ecu';
import type {DiscoveredEcu} from '../../../services/obd/discovery/ecu-discovery';
import {PAGE_MARGIN, SPACING} from '../../../stylesheets/layout';
import {AppText} from '../../common/AppText';
import {Card} from '../../common/Card';

/** What one ECU reported through OBD service 09 on connecting. */
export function ConnectedEcuCard({ecu}: {ecu: DiscoveredEcu}): ReactElement {
  const {t} = useTranslation();
  const facts = [
    {label: t('common.name'), value: ecu.name},
    {label: t('vehicles.vin'), value: ecu.vin},
    {
      label: t('lookups.connected.calibrationId'),
      value: ecu.calibrationIds.join('\n'),
    },
    {label: t('lookups.connected.cvn'), value: ecu.cvns.join('\n')},
  ].filter(fact => fact.value);
  return (
    <Card style={styles.card}>
      <AppText variant="strong">{describeEcu(ecu)}</AppText>
      {facts.map(({label, value}) => (
        <View key={label} accessible style={styles.row}>
          <AppText color="secondaryText">{label}</AppText>
          <AppText selectable style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
      {facts.length === 0 && (
        <AppText color="secondaryText">
          {t('lookups.connected.noInformation')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.xs,
    marginHorizontal: PAGE_MARGIN,
    marginVertical: SPACING.xs,
  },
  row: {flexDirection: 'row', gap: SPACING.md},
  value: {flex: 1, textAlign: 'right'},
});
