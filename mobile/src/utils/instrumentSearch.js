import { toAsciiPunctuation } from './text.js';

/** What else drummers call a category. */
const CATEGORY_ALIASES = new Map([
  ['Kick', ['bass', 'drum']],
  ['Snare', ['drum']],
  ['Tom', ['drum']],
  ['Hi-hat', ['cymbal']],
  ['Crash', ['cymbal']],
  ['Ride', ['cymbal']],
]);

/** Returns `search(query)`: the instruments whose name or category holds every word of `query`. */
export function createInstrumentSearch(instruments) {
  const entries = instruments.map((instrument) => ({
    instrument,
    text: normalizeText(`${instrument.name} ${instrument.category}`),
    aliases: CATEGORY_ALIASES.get(instrument.category) ?? [],
  }));
  return (query) => {
    let matches = entries;
    for (const word of parseQuery(query)) {
      matches = matches.filter(
        ({ text, aliases }) =>
          text.includes(word) || aliases.some((alias) => alias.startsWith(word)),
      );
    }
    return matches.map(({ instrument }) => instrument);
  };
}

/** `{ position, count, previousId, nextId }` of an instrument in its category, which wraps around. */
export function locateInCategory(instruments, instrument) {
  const members = instruments.filter(({ category }) => category === instrument.category);
  const index = members.indexOf(instrument);
  return {
    position: index + 1,
    count: members.length,
    previousId: members.at(index - 1).id,
    nextId: members[(index + 1) % members.length].id,
  };
}

/** The words of `query`, without plural endings and with `14 inch` as `14"`. */
function parseQuery(query) {
  return normalizeText(query)
    .replace(/(\d) *in(ch|ches)?\b/g, '$1"')
    .split(/\s+/)
    .map((word) => word.replace(/^(\w{3,}?)e?s$/, '$1'));
}

// Hyphens are dropped so that "hihat" finds "Hi-hat".
function normalizeText(text) {
  return toAsciiPunctuation(text).toLowerCase().replaceAll('-', '');
}
