import {screen} from '@testing-library/react-native';
import {openLookups, typeQuery} from '../../support/catalogue-screens';
import {pressButton, pressControl} from '../../support/render-app';

async function openCode(code) {
  await typeQuery(code);
  await pressButton(new RegExp(code));
}

beforeEach(async () => {
  await openLookups('Engine codes');
});

describe('the list', () => {
  it('shows common codes before anything is typed', () => {
    expect(screen.getByText('Turbocharger overboost')).toBeOnTheScreen();
  });

  it('shows the codes of a chosen system', async () => {
    await pressButton('By system');
    await pressControl('radio', 'Airbags and belts');
    expect(screen.getByText('B0001')).toBeOnTheScreen();
  });

  it('searches beyond the chosen system', async () => {
    await pressButton('By system');
    await pressControl('radio', 'Airbags and belts');
    await typeQuery('p301');
    expect(screen.getByText('Cylinder 1 misfire detected')).toBeOnTheScreen();
  });

  it('returns to the common codes from a search without matches', async () => {
    await typeQuery('zzzz');
    await pressButton('Browse codes');
    expect(screen.getByText('Turbocharger overboost')).toBeOnTheScreen();
  });
});

describe('the code page', () => {
  it('shows every section of a specific guide', async () => {
    await openCode('P0301');
    const headings = screen.getAllByRole('heading');
    expect(headings.map(heading => heading.props.children)).toEqual([
      'Engine code',
      'P0301',
      'What it means',
      'Likely causes',
      'On a tuned car',
      'Step by step',
      'Solutions',
    ]);
  });

  it('says whether to keep driving', async () => {
    await openCode('P0524');
    expect(screen.getByText('Stop driving')).toBeOnTheScreen();
  });

  it('shows the safety warning', async () => {
    await openCode('P0A80');
    expect(screen.getByText(/High voltage can kill/)).toBeOnTheScreen();
  });

  it('labels a general guide', async () => {
    await openCode('P0712');
    expect(screen.getByText('General guide')).toBeOnTheScreen();
  });

  it('warns that a chassis code can have another meaning', async () => {
    await openCode('C0035');
    expect(screen.getByText(/a different meaning/)).toBeOnTheScreen();
  });

  it('says that an unknown code has no description', async () => {
    await openCode('P1234');
    expect(screen.getByText('No description available')).toBeOnTheScreen();
  });

  it.each([
    ['P1234', 'Powertrain · Manufacturer-specific'],
    ['U0FFE', 'Network · Not manufacturer-specific'],
  ])('classifies the unknown code %s', async (code, expected) => {
    await openCode(code);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
