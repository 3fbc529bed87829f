export const HANDLE_PATTERN = /^[a-z0-9_]{3,20}$/;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_DISPLAY_NAME_LENGTH = 40;

export const MAX_DECK_TITLE_LENGTH = 80;
export const MAX_CARD_TEXT_LENGTH = 4_000;
export const MAX_OPTION_LENGTH = 300;
export const MAX_CONCEPT_LENGTH = 120;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 5;
export const MAX_CARD_FILE_CARD_COUNT = 10_000;

export const MIN_SOURCE_TEXT_LENGTH = 200;
export const MAX_NOTE_LENGTH = 50_000;
export const MAX_PHOTO_PAGE_COUNT = 10;
export const MAX_PDF_BYTES = 50 * 1024 * 1024;
export const MAX_PDF_PAGE_COUNT = 200;
export const MAX_RECORDING_SECONDS = 120 * 60;
export const MIN_GENERATED_CARD_COUNT = 5;
export const MAX_GENERATED_CARD_COUNT = 40;

export const MAX_GROUP_NAME_LENGTH = 50;
export const MAX_GROUP_MEMBER_COUNT = 50;
export const MAX_MESSAGE_LENGTH = 4_000;
export const MAX_LIVE_QUESTION_COUNT = 50;
export const LIVE_QUESTION_SECONDS = 30;
