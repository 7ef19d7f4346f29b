import once from 'lodash-es/once';
import {
  findByCodePrefix,
  type DtcDefinition,
} from '../../models/engine-codes/dtc-definition';

// Each data file is required inside its getter, so that start-up evaluates none of them.

/** Returns every generic code, sorted by code. */
export const getDtcDefinitions = once((): DtcDefinition[] => {
  const rows: string[][] =
    require('../../assets/data/engine-codes/codes.json').codes;
  return rows.map(([code, description, systemId, guideId]) => ({
    code,
    description,
    systemId,
    guideId,
  }));
});

export function findDtcDescription(code: string): string | undefined {
  return findByCodePrefix(getDtcDefinitions(), code).find(
    definition => definition.code === code,
  )?.description;
}
