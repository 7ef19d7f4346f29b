import once from 'lodash-es/once';
import {
  findByCode,
  type DtcDefinition,
} from '../../models/engine-codes/dtc-definition';
import {getDtcCategory} from '../../models/engine-codes/dtc-format';
import {
  buildGeneralGuide,
  buildSpecificGuide,
  type DtcGuide,
} from '../../models/engine-codes/dtc-guide';
import {
  DtcSearch,
  type DtcSearchData,
} from '../../models/engine-codes/dtc-search';
import {
  loadDefinitions,
  loadGeneralGuides,
  loadGlossary,
  loadSearchSettings,
  loadSpecificGuides,
  loadSystems,
  type GlossaryEntry,
} from './dtc-files';

/** Returns every generic code, sorted by code. */
export const getDtcDefinitions = once(loadDefinitions);

export function findDtcDefinition(code: string): DtcDefinition | undefined {
  return findByCode(getDtcDefinitions(), code);
}

export function findDtcDescription(code: string): string | undefined {
  return findDtcDefinition(code)?.description;
}

/** Returns the codes that tuners meet most often. */
export function getCommonDtcDefinitions(): DtcDefinition[] {
  return loadSearchSettings().commonCodes.flatMap(
    code => findDtcDefinition(code) ?? [],
  );
}

export function getSystemIds(): string[] {
  return Object.keys(loadSystems());
}

export function getSystemName(systemId: string): string {
  return loadSystems()[systemId].name;
}

export function getDtcGuide({guideId, systemId}: DtcDefinition): DtcGuide {
  const system = loadSystems()[systemId];
  const specificGuides = loadSpecificGuides();
  return guideId in specificGuides
    ? buildSpecificGuide(specificGuides[guideId], system)
    : buildGeneralGuide(loadGeneralGuides()[guideId], system);
}

export function findGlossaryEntries(description: string): GlossaryEntry[] {
  return loadGlossary().filter(({pattern}) =>
    new RegExp(pattern).test(description),
  );
}

/** Prefers common codes, then codes with a specific guide, then other powertrain codes. */
export function buildSearchData(definitions: DtcDefinition[]): DtcSearchData {
  const specificGuides = loadSpecificGuides();
  const {synonyms, guideKeywords} = loadSearchSettings();
  return {
    definitions,
    preferredDefinitions: [
      ...getCommonDtcDefinitions(),
      ...definitions.filter(({guideId}) => guideId in specificGuides),
      ...definitions.filter(({code}) => getDtcCategory(code) === 'powertrain'),
    ],
    synonyms,
    guideKeywords,
  };
}

export const getDtcSearch = once(
  () => new DtcSearch(buildSearchData(getDtcDefinitions())),
);
