import dayjs from 'dayjs';
import deburr from 'lodash-es/deburr';
import type {Datalog} from '../../../models/datalog';

const MAX_PART_LENGTH = 50;

/** "Golf-R_2027-01-07_1432_Third-gear-pull_8V0906259K.csv", without the absent parts. */
export function buildExportFileName(
  datalog: Datalog,
  vehicleName = '',
): string {
  const parts = [
    sanitizePart(vehicleName),
    dayjs(datalog.startedAt).format('YYYY-MM-DD_HHmm'),
    sanitizePart(datalog.name),
    sanitizePart(datalog.calibrationIds[0] ?? ''),
  ];
  return `${parts.filter(Boolean).join('_')}.csv`;
}

/** Keeps only ASCII letters and digits, which mean nothing special in a path or a file URL. */
function sanitizePart(text: string): string {
  return deburr(text)
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_PART_LENGTH)
    .replace(/^-|-$/g, '');
}
