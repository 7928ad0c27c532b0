export const SHARE_LIFETIMES_DAYS = [7, 30, 90];
export const DEFAULT_SHARE_LIFETIME_DAYS = 30;

export const MAX_HOLD_NOTE_LENGTH = 500;
