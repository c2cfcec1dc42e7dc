const SORT_KEY_DIGITS = 10;

/** Returns `{ value }` with the text on one trimmed line, or `{ error }` that uses `noun`. */
export function parseTitle(text, { noun, maxLength }) {
  const value = normalizeTitle(text);
  if (value === '') return { error: `Type a ${noun}.` };
  if (value.length > maxLength) {
    return {
      error: `A ${noun} has at most ${maxLength} characters. This one has ${value.length}.`,
    };
  }
  return { value };
}

export function normalizeTitle(text) {
  return text
    .normalize('NFC')
    .replace(/[\0-\x20]+/g, ' ')
    .trim();
}

/** Cuts `title` to `maxLength` code units without splitting a surrogate pair. */
export function truncateTitle(title, maxLength) {
  return title
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
}

/** Sorts a copy by the text in `field`, ignoring case and accents, with "Set 2" before "Set 10". */
export function sortByText(records, field) {
  return records
    .map((record) => ({ record, key: toSortKey(record[field]) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ record }) => record);
}

function toSortKey(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGITS, '0'))
    .toLowerCase();
}
