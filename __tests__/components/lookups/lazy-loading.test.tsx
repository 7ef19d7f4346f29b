import {pressControl, renderApp} from '../../support/render-app';

// A file that is loaded by an import would call this before it is defined, which also fails the test.
const mockLoadFile = jest.fn(() => []);

jest.mock('../../../assets/data/catalogue/vehicles.json', () => mockLoadFile());
jest.mock('../../../assets/data/catalogue/ecus.json', () => mockLoadFile());
jest.mock('../../../assets/data/catalogue/ecu-series.json', () =>
  mockLoadFile(),
);
jest.mock('../../../assets/data/catalogue/measured-curves.json', () =>
  mockLoadFile(),
);

it('loads the catalogue when Lookups opens, not at start-up', async () => {
  await renderApp();
  expect(mockLoadFile).not.toHaveBeenCalled();

  await pressControl('tab', 'Lookups');
  expect(mockLoadFile).toHaveBeenCalledTimes(4);
});
