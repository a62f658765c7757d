export const MAX_CARRY_YD = 400;
export const MAX_SESSION_MINUTES = 720;
export const MAX_STAR_COUNT = 5;

export const MAX_TARGET_LENGTH = 40;
export const MAX_JOURNAL_TEXT_LENGTH = 20_000;
export const MAX_SEARCH_LENGTH = 200;
