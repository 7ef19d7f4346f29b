export const TIMER_SCREENS = {};
