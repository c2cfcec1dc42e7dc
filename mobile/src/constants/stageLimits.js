// Text lengths count UTF-16 code units, as String.length and a TextInput's maxLength do.
export const MAX_SETLIST_NAME_LENGTH = 80;
export const MAX_SONG_TITLE_LENGTH = 120;
export const MAX_SONG_NOTES_LENGTH = 4000;
export const MAX_MEDIA_TITLE_LENGTH = 200;

export const MAX_SONGS_PER_SETLIST = 200;
export const MAX_CHARTS_PER_SONG = 50;
export const MAX_MEDIA_BYTES = 200 * 1024 * 1024;
export const MAX_VOLUME = 127;

export const MEDIA_KIND_BY_EXTENSION = { pdf: 'pdf', mp3: 'audio', wav: 'audio', m4a: 'audio' };
export const MEDIA_KIND_NAMES = { pdf: 'chart', audio: 'track' };
