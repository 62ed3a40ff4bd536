export const MIN_ACTIVE_PLAYER_COUNT = 3;
export const MAX_ACTIVE_PLAYER_COUNT = 8;
export const MIN_DEALT_PLAYER_COUNT = 3;
export const MAX_DEALT_PLAYER_COUNT = 5;
export const MAX_SEAT_COUNT = 32;
export const MAX_ROUND_COUNT = 5000;
export const MAX_PENALTY_AMOUNT = 1000;
export const MAX_TARGET_SCORE = 99_999;
/** Bounds the absolute value of each delta of an imported round. */
export const MAX_IMPORTED_DELTA = 9_999_999;
/** In code points. */
export const MAX_PLAYER_NAME_LENGTH = 20;
/** In code points. */
export const MAX_GAME_TITLE_LENGTH = 40;

/** After base64. A version 40 QR code holds 2,953 bytes at error correction level L. */
export const MAX_GAME_CODE_BYTE_COUNT = 2900;
export const MAX_INFLATED_CODE_BYTE_COUNT = 256 * 1024;
export const BYTES_PER_MEGABYTE = 1024 * 1024;
/** Applies to a CSV too. */
export const MAX_GAME_FILE_MEGABYTES = 2;
export const MAX_BACKUP_MEGABYTES = 25;
