export const BYTES_PER_MB = 1024 * 1024;
export const BYTES_PER_GB = 1024 * BYTES_PER_MB;

export const FREE_QUOTA_BYTES = 500 * BYTES_PER_MB;
export const PLUS_QUOTA_BYTES = 20 * BYTES_PER_GB;
export const FEEDBACK_BONUS_BYTES = BYTES_PER_GB;
export const FREE_PROGRAM_LIMIT = 1;

/** Exclusive upper bound: a media file of this size or more is refused. */
export const MEDIA_SIZE_LIMIT_BYTES = 500 * BYTES_PER_MB;
export const UPLOAD_PART_BYTES = 8 * BYTES_PER_MB;

export const MIN_SEGMENT_DURATION_MS = 300;
export const MIN_FEEDBACK_LENGTH = 10;
export const SIGN_IN_CODE_LENGTH = 6;

/** Text limits in UTF-16 code units. */
export const MAX_NAME_LENGTH = 60;
export const MAX_TITLE_LENGTH = 80;
export const MAX_ELEMENT_CODE_LENGTH = 12;
export const MAX_FILE_NAME_LENGTH = 255;
export const MAX_COMMENT_LENGTH = 1000;
export const MAX_NOTES_LENGTH = 4000;
export const MAX_FEEDBACK_LENGTH = 4000;
export const MAX_TRACKING_PATH_LENGTH = 400_000;
