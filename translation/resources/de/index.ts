import type {en} from '../en';
import common from './common.json';
import compare from './compare.json';
import connect from './connect.json';
import diagnostics from './diagnostics.json';
import engineCodes from './engine-codes.json';
import groups from './groups.json';
import importLog from './import-log.json';
import logs from './logs.json';
import lookups from './lookups.json';
import range from './range.json';
import record from './record.json';
import settings from './settings.json';
import timers from './timers.json';
import vehicles from './vehicles.json';
import viewer from './viewer.json';

export const de: typeof en = {
  common,
  compare,
  connect,
  diagnostics,
  engineCodes,
  groups,
  importLog,
  logs,
  lookups,
  range,
  record,
  settings,
  timers,
  vehicles,
  viewer,
};
