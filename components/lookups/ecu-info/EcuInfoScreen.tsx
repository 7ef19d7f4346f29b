import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {getCatalogue} from '../../../services/reference/vehicle-catalogue';
import {PAGE_MARGIN, SPACING} from '../../../stylesheets/layout';
import {Chip} from '../../common/Chip';
import {CountRow} from '../../common/list/CountRow';
import {DetailRow} from '../../common/list/DetailRow';
import {Footnote} from '../../common/list/Footnote';
import {SectionHeader} from '../../common/list/SectionHeader';
import {Screen} from '../../common/Screen';
import {formatMakes} from '../shared/catalogue-text';
import {PageTitle} from '../shared/PageTitle';
import {useEcuFacts} from '../shared/use-ecu-facts';
import {NoteSection} from './NoteSection';

export function EcuInfoScreen({
  route,
}: StaticScreenProps<{ecuId: string}>): ReactElement {
  const {ecuId} = route.params;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const catalogue = getCatalogue();
  const ecu = catalogue.getEcu(ecuId);
  const series = catalogue.findSeries(ecu);
  const fitments = catalogue.getEcuFitments(ecuId);
  const relatedEcus = catalogue.getRelatedEcus(ecu);
  const facts = useEcuFacts(ecu);

  return (
    <Screen title={t('lookups.segments.ecuInfo')}>
      <ScrollView contentContainerStyle={styles.content}>
        <PageTitle overline={ecu.manufacturer} title={ecu.name} />
        <CountRow
          title={t('lookups.ecu.vehicles')}
          subtitle={formatMakes(fitments)}
          count={fitments.length}
          onPress={() => navigation.navigate('EcuVehicles', {ecuId})}
        />
        {facts.map(fact => (
          <DetailRow key={fact.label} {...fact} />
        ))}
        {ecu.programmingAccess && (
          <Footnote text={t('lookups.ecu.accessHint')} />
        )}
        <NoteSection title={t('lookups.ecu.notes')} text={ecu.notes} />
        <NoteSection
          title={t('lookups.ecu.aboutSeries', {series: series?.name})}
          text={series?.description}
        />
        <NoteSection title={t('lookups.ecu.usage')} text={series?.usage} />
        <NoteSection
          title={t('lookups.ecu.logging')}
          text={series?.loggingNotes}
        />
        {relatedEcus.length > 0 && (
          <SectionHeader title={t('lookups.ecu.related')} />
        )}
        <View style={styles.chips}>
          {relatedEcus.map(({id, name}) => (
            <Chip
              key={id}
              label={name}
              onPress={() =>
                navigation.dispatch(StackActions.push('EcuInfo', {ecuId: id}))
              }
            />
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: SPACING.xl},
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN,
  },
});
