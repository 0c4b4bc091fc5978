export const MAX_PROJECT_NAME_LENGTH = 60;
/** Applies to a measurement's label and to a shot's station and target. */
export const MAX_LABEL_LENGTH = 40;
export const MAX_NOTES_LENGTH = 500;

export const MIN_AVERAGING_SEC = 0.2;
export const MAX_AVERAGING_SEC = 2;
