import {Catalogue} from '../../models/catalogue/catalogue';

const ECUS = [
  {id: 'med17.5', manufacturer: 'Bosch', name: 'MED17.5'},
  {id: 'edc17c64', manufacturer: 'Bosch', name: 'EDC17C64'},
  {
    id: 'simos-18.1',
    manufacturer: 'Continental',
    name: 'Simos 18.1',
    seriesId: 'simos-18',
  },
  {
    id: 'simos-18.10',
    manufacturer: 'Continental',
    name: 'Simos 18.10',
    seriesId: 'simos-18',
  },
];

export function buildRefVehicle(fields = {}) {
  return {
    id: 'golf-r',
    make: 'Volkswagen',
    model: 'Golf',
    generation: 'Mk7',
    trim: 'R',
    engine: '2.0 TSI',
    engineCode: 'CJXC',
    firstYear: 2013,
    lastYear: 2017,
    fuel: 'petrol',
    aspiration: 'turbo',
    powerKw: 221,
    powerRpm: [5500, 6200],
    torqueNm: 380,
    torqueRpm: [1800, 5500],
    ecuId: 'simos-18.1',
    evidence: 'multiple-lists',
    ...fields,
  };
}

/** Builds a catalogue with one `RefVehicle` for each of `vehicleFields`. */
export function buildCatalogue(vehicleFields, measuredCurves = []) {
  return new Catalogue({
    refVehicles: vehicleFields.map(fields => buildRefVehicle(fields)),
    ecus: ECUS,
    ecuSeries: [],
    measuredCurves,
  });
}

export function getIds(records) {
  return records.map(({id}) => id);
}
