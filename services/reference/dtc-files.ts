// Each file is required inside its function, so that app start-up evaluates none of them.
// The tests validate the files, so the app does not.
import type {DtcDefinition} from '../../models/engine-codes/dtc-definition';
import type {
  GeneralGuide,
  SpecificGuide,
  VehicleSystem,
} from '../../models/engine-codes/dtc-guide';
import type {SearchVocabulary} from '../../models/engine-codes/dtc-search';

export interface GlossaryEntry {
  /** A regular expression that matches the descriptions that use `term`. */
  pattern: string;
  term: string;
  meaning: string;
}

interface SearchSettings extends SearchVocabulary {
  commonCodes: string[];
}

export function loadDtcDataVersion(): number {
  return require('../../assets/data/engine-codes/codes.json').version;
}

export function loadDefinitions(): DtcDefinition[] {
  const rows: string[][] =
    require('../../assets/data/engine-codes/codes.json').codes;
  return rows.map(([code, description, systemId, guideId]) => ({
    code,
    description,
    systemId,
    guideId,
  }));
}

export function loadSystems(): Record<string, VehicleSystem> {
  return require('../../assets/data/engine-codes/systems.json').systems;
}

export function loadSpecificGuides(): Record<string, SpecificGuide> {
  return require('../../assets/data/engine-codes/specific-guides.json').guides;
}

export function loadGeneralGuides(): Record<string, GeneralGuide> {
  return require('../../assets/data/engine-codes/general-guides.json').guides;
}

export function loadGlossary(): GlossaryEntry[] {
  return require('../../assets/data/engine-codes/glossary.json').entries;
}

export function loadSearchSettings(): SearchSettings {
  return require('../../assets/data/engine-codes/search.json');
}
