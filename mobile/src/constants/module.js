export const MODULE_MODEL = 'LT-9';
export const SLOT_COUNT = 100;
export const MAX_KIT_NAME_LENGTH = 16;
export const MIN_TEMPO_BPM = 30;
export const MAX_TEMPO_BPM = 300;
