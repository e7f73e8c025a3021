export const CLOCK_STATES = {};
