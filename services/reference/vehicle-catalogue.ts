import once from 'lodash-es/once';
import versionFile from '../../assets/data/catalogue/version.json';
import {Catalogue} from '../../models/catalogue/catalogue';
import {CatalogueSearch} from '../../models/catalogue/catalogue-search';
import type {CatalogueData} from '../../models/catalogue/schemas';

export const VEHICLE_CATALOGUE_VERSION = versionFile.version;

/**
 * `require` defers each file's evaluation to this call, which keeps it out of app start-up.
 * The tests validate the files against their schemas, so the app does not.
 */
export function loadCatalogueData(): CatalogueData {
  return {
    refVehicles: require('../../assets/data/catalogue/vehicles.json'),
    ecus: require('../../assets/data/catalogue/ecus.json'),
    ecuSeries: require('../../assets/data/catalogue/ecu-series.json'),
    measuredCurves: require('../../assets/data/catalogue/measured-curves.json'),
  };
}

export const getCatalogue = once(() => new Catalogue(loadCatalogueData()));

export const getCatalogueSearch = once(
  () => new CatalogueSearch(getCatalogue()),
);
