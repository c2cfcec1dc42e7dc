/** `formatCount(2, 'song')` is "2 songs". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Undoes a phone keyboard's smart punctuation: curly quotes, dashes, ellipses, no-break spaces. */
export function toAsciiPunctuation(text) {
  return text
    .replace(/[\u2018-\u201b\u2032]/g, "'")
    .replace(/[\u201c-\u201f\u2033]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\u2026/g, '...')
    .replace(/\u00a0/g, ' ');
}
