export const COMPETITION_STATES = {};
