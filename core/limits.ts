// Text lengths count UTF-16 units, as `String.length` does.
export const MAX_NAME_LENGTH = 20;
export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 2_000;
export const MAX_MESSAGE_LENGTH = 10_000;
export const MAX_DIARY_TEXT_LENGTH = 20_000;
export const MAX_IMAGE_PROMPT_LENGTH = 1_000;
export const MAX_SUPPORT_BODY_LENGTH = 5_000;

export const MAX_SEARCH_TOKEN_COUNT = 4_000;
export const MAX_PHOTO_COUNT = 10;
export const MAX_PHOTO_SIZE_BYTES = 10 * 1024 * 1024;
export const MAX_MEETING_DURATION_SEC = 3 * 60 * 60;
export const MAX_SEGMENT_DURATION_SEC = 5 * 60;
export const MAX_MEETING_LIST_ITEM_COUNT = 100;
export const MAX_MEETING_AUDIO_FILE_COUNT = 200;

export const FREE_DAILY_MESSAGE_LIMIT = 30;
export const DAILY_IMAGE_LIMIT = 5;
export const DAILY_REFUSED_PROMPT_LIMIT = 50;
export const DAILY_UPLOAD_LIMIT = 500;
export const DAILY_MEETING_RUN_LIMIT = 50;
export const DAILY_SUPPORT_REQUEST_LIMIT = 10;

export const DEFAULT_EVENT_DURATION_MIN = 60;
export const DEFAULT_REMINDER_OFFSET_MIN = 15;
