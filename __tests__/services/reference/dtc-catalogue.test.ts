import {z} from 'zod';
import {
  findDtcDefinition,
  findDtcDescription,
  findGlossaryEntries,
  getCommonDtcDefinitions,
  getDtcDefinitions,
  getDtcGuide,
  getSystemIds,
} from '../../../services/reference/dtc-catalogue';
import {
  loadGeneralGuides,
  loadSearchSettings,
  loadSpecificGuides,
} from '../../../services/reference/dtc-files';

const definitions = getDtcDefinitions();

function collectValues(items, key) {
  return new Set(items.map(item => item[key]));
}

function getGuideByCode(code) {
  return getDtcGuide(findDtcDefinition(code));
}

describe('descriptions', () => {
  it.each([
    ['P0301', 'Cylinder 1 misfire detected'],
    ['P0234', 'Turbocharger overboost'],
    ['P0171', 'System too lean, bank 1'],
    ['P0153', 'Oxygen sensor responds slowly, bank 2, sensor 1'],
    ['B0001', 'Driver frontal stage 1 deployment control fault'],
  ])('describes %s as "%s"', (code, expected) => {
    expect(findDtcDescription(code)).toBe(expected);
  });

  it.each(['P1234', 'U3FFF', 'P030', ''])('has none for "%s"', code => {
    expect(findDtcDescription(code)).toBeUndefined();
  });

  it('explains the terms of a description', () => {
    const entries = findGlossaryEntries('Oxygen sensor low, bank 2, sensor 1');
    expect(entries.map(({term}) => term)).toEqual(['Bank 2', 'Sensor 1']);
  });
});

describe('data files', () => {
  it('covers at least 9,533 codes', () => {
    expect(definitions.length).toBeGreaterThanOrEqual(9533);
  });

  it('lists each code once, in sorted order', () => {
    const codes = definitions.map(({code}) => code);
    expect(codes).toEqual([...new Set(codes)].sort());
  });

  it('has only well-formed codes', () => {
    expect(
      definitions.filter(({code}) => !/^[PCBU][0-3][0-9A-F]{3}$/.test(code)),
    ).toEqual([]);
  });

  it('uses exactly the systems that are defined', () => {
    expect(collectValues(definitions, 'systemId')).toEqual(
      new Set(getSystemIds()),
    );
  });

  it('uses exactly the guides that are defined', () => {
    const guideIds = [loadSpecificGuides(), loadGeneralGuides()].flatMap(
      Object.keys,
    );
    expect([...collectValues(definitions, 'guideId')].sort()).toEqual(
      guideIds.sort(),
    );
  });

  it('gives every code a complete guide', () => {
    const text = z.string().min(1);
    const schema = z.strictObject({
      severity: z.enum(['low', 'moderate', 'high', 'critical']),
      drivingAdvice: text,
      summary: text,
      causes: text.array().min(2),
      steps: text.array().min(3),
      solutions: text.array().min(1),
      isGeneral: z.boolean(),
      safetyWarning: text.optional(),
      tuningNote: text.optional(),
    });
    expect(
      definitions.filter(item => !schema.safeParse(getDtcGuide(item)).success),
    ).toEqual([]);
  });

  it('has a specific guide for at least 300 codes', () => {
    const guides = definitions.map(getDtcGuide);
    expect(
      guides.filter(({isGeneral}) => !isGeneral).length,
    ).toBeGreaterThanOrEqual(300);
  });

  it('has a tuning note in every specific guide', () => {
    const guides = Object.values(loadSpecificGuides());
    expect(guides.filter(({tuningNote}) => !tuningNote)).toEqual([]);
  });

  it('has a specific guide for every common code', () => {
    const codes = getCommonDtcDefinitions()
      .filter(definition => !getDtcGuide(definition).isGeneral)
      .map(({code}) => code);
    expect(codes).toEqual(loadSearchSettings().commonCodes);
  });
});

describe('safety', () => {
  it.each([
    [/airbag|pretensioner|deployment|restraint/i, 'restraints'],
    [/hybrid|inverter|drive motor|contactor|high voltage \w/i, 'high-voltage'],
    [/hydrogen|fuel cell|anode|cathode/i, 'fuel-cell'],
    [/alternative fuel/i, 'gas-fuel'],
  ])('puts every description that matches %s in %s', (pattern, systemId) => {
    const matches = definitions.filter(item => pattern.test(item.description));
    expect(collectValues(matches, 'systemId')).toEqual(new Set([systemId]));
  });

  it.each([
    ['restraints', /^restraint/],
    ['high-voltage', /^high-voltage/],
    ['fuel-cell', /^fuel-cell/],
    ['gas-fuel', /^gas-fuel/],
  ])('uses only specialist guides for %s', (systemId, guidePattern) => {
    expect(
      definitions.filter(
        item => item.systemId === systemId && !guidePattern.test(item.guideId),
      ),
    ).toEqual([]);
  });

  it.each([
    ['B0001', /Never probe, measure or unplug/],
    ['P0A80', /High voltage can kill/],
    ['C0020', /brake technician/],
    ['P0087', /Never loosen a pressurised line/],
    ['P0217', /Never open a hot cooling system/],
  ])('warns of the hazard of working on %s', (code, expected) => {
    expect(getGuideByCode(code).safetyWarning).toMatch(expected);
  });

  it.each(['P0093', 'P0217', 'P0524', 'P0AA6', 'P0A7E', 'C0049'])(
    'rates %s as critical',
    code => {
      expect(getGuideByCode(code).severity).toBe('critical');
    },
  );
});
