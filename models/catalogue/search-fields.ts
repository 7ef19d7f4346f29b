import type {SearchField} from '../search/search-index';
import type {Catalogue} from './catalogue';
import type {RefEcu} from './schemas';
import type {Variant} from './variant';
import {listYears} from './year-range';

/** Other names of makes, models, trims and generations. A prefix, such as "merc", needs no alias. */
const ALIASES: Record<string, string | undefined> = {
  Chevrolet: 'Chevy',
  'Mercedes-Benz': 'MB',
  Volkswagen: 'VW',
  Corvette: 'Vette',
  'Lancer Evolution': 'Evo',
  'MX-5': 'Miata',
  'John Cooper Works': 'JCW',
  RS: 'vRS',
  II: '2',
  III: '3',
  IV: '4',
  V: '5',
  VI: '6',
  VII: '7',
  VIII: '8',
  IX: '9',
};

export const TITLE_FIELDS: SearchField<{title: string}>[] = [
  {priority: 0, getValues: ({title}) => [title, ALIASES[title]]},
];

const VARIANT_FIELDS: SearchField<Variant>[] = [
  {
    priority: 3,
    getValues: ({make, model}) => [make, ALIASES[make], model, ALIASES[model]],
  },
  {
    priority: 2,
    getValues: ({trim = '', generation = '', engineCode}) => [
      trim,
      ALIASES[trim],
      generation,
      ALIASES[generation],
      engineCode,
    ],
  },
  {priority: 1, getValues: ({engine, fuel}) => [engine, fuel]},
  // The displacements "1.9" and "2.0" would otherwise match the start of every year.
  {priority: 0, getValues: listYears, minWordLength: 3},
];

export const ECU_FIELDS: SearchField<RefEcu>[] = [
  {priority: 2, getValues: ({name, manufacturer}) => [name, manufacturer]},
  {priority: 0, getValues: ({processors}) => processors ?? []},
];

/** Returns a variant's own fields, and those of the ECUs that it was sold with. */
export function createVariantFields(
  catalogue: Catalogue,
): SearchField<Variant>[] {
  const ecuField: SearchField<Variant> = {
    priority: 0,
    getValues: variant =>
      catalogue
        .getVariantEcus(variant)
        .flatMap(({name, manufacturer}) => [name, manufacturer]),
  };
  return [...VARIANT_FIELDS, ecuField];
}
