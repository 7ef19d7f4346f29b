import {ScanScreen} from './ScanScreen';

export const DIAGNOSTICS_SCREENS = {Scan: ScanScreen};
