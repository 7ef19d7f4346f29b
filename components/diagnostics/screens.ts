export const DIAGNOSTICS_SCREENS = {};
