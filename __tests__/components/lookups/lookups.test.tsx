import {screen} from '@testing-library/react-native';
import {openLookups, typeQuery} from '../../support/catalogue-screens';
import {connectOverWifi} from '../../support/connect-app';
import {buildVehicle} from '../../support/fixtures';
import {
  pressButton,
  pressControl,
  readStoredRecords,
} from '../../support/render-app';

function openWithVehicle(fields) {
  return openLookups('Vehicles by ECU', {
    seedStorage: ({repositories}) =>
      repositories.vehicles.saveRecord(buildVehicle(fields)),
  });
}

async function openGolfR() {
  const app = await openLookups('Vehicles by ECU');
  await typeQuery('golf r cjxc');
  await pressButton(/Golf R/);
  return app;
}

describe('Vehicles by ECU', () => {
  it('opens an ECU’s vehicles, sectioned by make', async () => {
    await openLookups('Vehicles by ECU');
    await typeQuery('med1751');
    await pressButton(/^MED17\.5\.1/);
    expect(screen.getByRole('heading', {name: 'Volkswagen'})).toBeOnTheScreen();
    expect(screen.getByText('Touran (1T)')).toBeOnTheScreen();
  });

  it('searches within an ECU’s vehicles', async () => {
    await openLookups('Vehicles by ECU');
    await typeQuery('med1751');
    await pressButton(/^MED17\.5\.1/);
    await typeQuery('golf');
    expect(screen.getByText('Golf GT (Mk5)')).toBeOnTheScreen();
    expect(screen.queryByText('Touran (1T)')).toBeNull();
  });

  it('filters by manufacturer', async () => {
    await openLookups('Vehicles by ECU');
    await pressButton('Lucas');
    expect(screen.getByText('Td5 NNN')).toBeOnTheScreen();
    expect(screen.queryByText('EDC15C2')).toBeNull();
  });

  it('keeps a filter in the list that a count opens', async () => {
    await openLookups('Vehicles by ECU');
    await pressButton('Filter by make, fuel or year');
    await pressButton('Fuel');
    await pressControl('radio', 'Hybrid');
    await pressButton('MG1CS003');
    expect(screen.getByLabelText('Search 1 vehicle')).toBeOnTheScreen();
  });

  it('leads from a make and model to the ECU', async () => {
    await openLookups('Vehicles by ECU');
    await pressButton('Find by vehicle');
    await pressButton('Abarth');
    await pressButton('124 Spider');
    await pressButton('124 Spider (348)');
    expect(screen.getByText('Magneti Marelli 8GMK')).toBeOnTheScreen();
  });

  it('offers the full list when nothing matches', async () => {
    await openLookups('Vehicles by ECU');
    await typeQuery('zzz');
    await pressButton('Show all');
    expect(screen.getByText('EDC15C2')).toBeOnTheScreen();
  });

  it.each([
    [{name: 'Golf R', year: 2016}, 'Likely fitted to your Golf R'],
    [{name: 'Daily', model: 'Golf'}, /possible ECUs. Choose your engine/],
    [{name: 'Daily'}, 'Not recognised. Find it by make and model'],
  ])('describes the user’s vehicle %j', async (fields, expectedText) => {
    await openWithVehicle(fields);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a vehicle page', () => {
  it('shows the factory output', async () => {
    await openGolfR();
    expect(screen.getByText('221 kW at 5,500 to 6,200 rpm')).toBeOnTheScreen();
  });

  it('says how far to trust the fitment', async () => {
    await openGolfR();
    expect(
      screen.getByText('Two or more tuning lists agree'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Confirm against the label/)).toBeOnTheScreen();
  });

  it('lists the other vehicles with its engine', async () => {
    await openGolfR();
    await pressButton('Other vehicles with this engine');
    expect(screen.getByText('S3 (8V)')).toBeOnTheScreen();
  });

  it('adds the vehicle to the user’s own, once', async () => {
    const {device} = await openGolfR();
    await pressButton('Add to my vehicles');
    await pressButton('In my vehicles');
    expect(await readStoredRecords(device, 'vehicles')).toMatchObject([
      {
        name: 'Golf R',
        make: 'Volkswagen',
        refVehicleId: 'volkswagen-golf-mk7-r-2.0-tsi-221kw-simos-18.1',
      },
    ]);
  });
});

describe('ECU info', () => {
  async function openEcu(query, ecuName) {
    await openLookups('ECU info');
    await typeQuery(query);
    await pressButton(ecuName);
  }

  it('describes the ECU of a searched vehicle', async () => {
    await openEcu('golf r 2016', 'Simos 18.1');
    expect(screen.getByText('TriCore TC1791')).toBeOnTheScreen();
    expect(screen.getByText('About Simos 18')).toBeOnTheScreen();
  });

  it('shows the identification of each connected ECU', async () => {
    await openLookups('ECU info');
    await connectOverWifi();
    for (const text of [
      /EngineControl/,
      'WVWLF7AU4GW000001',
      '5G0906259 S2RB',
      '7C41E90B',
      '0D9300012 4521',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('omits an unknown fact', async () => {
    await openEcu('e40', 'E40');
    expect(screen.getByText('Years')).toBeOnTheScreen();
    expect(screen.queryByText('Processor')).toBeNull();
  });

  it('returns from a related ECU to the first one', async () => {
    await openEcu('msd80', 'MSD80');
    await pressButton('MSD81');
    await pressButton('Back');
    expect(screen.getByRole('heading', {name: 'MSD80'})).toBeOnTheScreen();
  });
});
