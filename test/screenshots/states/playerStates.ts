export const PLAYER_STATES = {};
