export const MIN_DISTANCE_FT = 100;
export const MAX_DISTANCE_FT = 450;
export const MAX_PLATE_TO_BALLPARK_M = 250;

export const MAX_CHECK_IN_DISTANCE_M = 300;
export const MAX_CHECK_IN_ACCURACY_M = 100;

export const MAX_PHOTO_COUNT = 4;
export const MAX_PHOTO_BYTES = 25 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 100_000_000;
export const MAX_VIDEO_BYTES = 300 * 1024 * 1024;
export const MAX_VIDEO_DURATION_S = 60;
export const UNATTACHED_MEDIA_TTL_DAYS = 7;

export const MAX_WITNESS_REQUEST_COUNT = 3;
export const WITNESS_LINK_TTL_HOURS = 72;

export const SIGN_IN_CODE_LENGTH = 6;

export const MAX_PLAYER_COUNT = 100;
export const MAX_NAME_LENGTH = 40;
export const MAX_BALLPARK_NAME_LENGTH = 80;
export const MAX_CITY_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;

export const PAGE_SIZE = 50;
export const MIN_COUNT_FOR_PERCENTILE = 20;
export const REPORT_COUNT_TO_HIDE = 3;
