import {
  buildGeneralGuide,
  buildSpecificGuide,
} from '../../../models/engine-codes/dtc-guide';

const SYSTEM = {
  name: 'Cooling',
  severity: 'moderate',
  drivingAdvice: 'Drive gently.',
  firstStep: 'Check the coolant.',
  safetyWarning: 'Let it cool.',
};
const GUIDE = {
  summary: 'The circuit is open.',
  causes: ['A broken wire'],
  steps: ['Test the wire.'],
  solutions: ['Repair the wire'],
};

it('starts a general guide with the first step of its system', () => {
  expect(buildGeneralGuide(GUIDE, SYSTEM).steps).toEqual([
    'Check the coolant.',
    'Test the wire.',
  ]);
});

it('gives a general guide the driving risk of its system', () => {
  expect(buildGeneralGuide(GUIDE, SYSTEM)).toMatchObject({
    severity: 'moderate',
    drivingAdvice: 'Drive gently.',
  });
});

it('prefers the driving risk of the guide to that of its system', () => {
  const risk = {severity: 'critical', drivingAdvice: 'Stop.'};
  expect(buildGeneralGuide({...GUIDE, ...risk}, SYSTEM)).toMatchObject(risk);
});

it.each([
  ['general', buildGeneralGuide],
  ['specific', buildSpecificGuide],
])('adds the safety warning of the system to a %s guide', (_, buildGuide) => {
  expect(buildGuide(GUIDE, SYSTEM).safetyWarning).toBe('Let it cool.');
});
