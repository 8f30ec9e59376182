export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_DURATION_MIN = 24 * 60;
export const MAX_MONEY_MAJOR_UNITS = 1_000_000_000;
export const MAX_PERIOD_YEARS = 5;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_BYTES = 72;

export const MAX_PAGE_ROWS = 200;
export const MAX_SYNC_ROWS = 1000;

export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_ROWS = 20_000;

export const DAYS_TO_RESTORE = 30;
