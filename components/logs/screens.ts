import {LogCategoryScreen} from './LogCategoryScreen';

export const LOG_SCREENS = {LogCategory: LogCategoryScreen};
