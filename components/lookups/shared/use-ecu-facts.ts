import upperFirst from 'lodash-es/upperFirst';
import {useTranslation} from 'react-i18next';
import type {RefEcu} from '../../../models/catalogue/schemas';
import {mergeYearRanges} from '../../../models/catalogue/year-range';
import {getCatalogue} from '../../../services/reference/vehicle-catalogue';
import {useFormatter} from '../../../translation/formatter-context';
import {formatFuels, formatYears} from './catalogue-text';

interface Fact {
  label: string;
  value: string | undefined;
}

/** Returns the known facts about `ecu`, most useful first. Fuel and years are those of its vehicles. */
export function useEcuFacts(ecu: RefEcu): Fact[] {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const fitments = getCatalogue().getEcuFitments(ecu.id);
  const years = formatYears(mergeYearRanges(fitments));
  const programming = ecu.programmingAccess
    ?.map(access => t(`lookups.ecu.access.${access}`))
    .join(', ');
  const flashSizes = ecu.flashSizesKb
    ?.map(sizeKb => `${formatter.formatNumber(sizeKb)} kB`)
    .join(', ');
  return [
    {label: t('lookups.facts.processor'), value: ecu.processors?.join(', ')},
    {label: t('lookups.facts.fuel'), value: formatFuels(fitments)},
    {label: t('lookups.facts.years'), value: upperFirst(years)},
    {label: t('lookups.facts.diagnostics'), value: ecu.diagnosticProtocol},
    {label: t('lookups.facts.programming'), value: upperFirst(programming)},
    {label: t('lookups.facts.flashSize'), value: flashSizes},
  ].filter(fact => fact.value);
}
