import {AboutScreen} from './AboutScreen';
import {SettingsScreen} from './SettingsScreen';

export const SETTINGS_SCREENS = {Settings: SettingsScreen, About: AboutScreen};
