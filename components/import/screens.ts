import {ImportScreen} from './ImportScreen';

export const IMPORT_SCREENS = {Import: ImportScreen};
