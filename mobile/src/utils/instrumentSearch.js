import { toAsciiPunctuation } from './text.js';

/** Returns `search(query)`: the instruments whose name or category holds every word of `query`. */
export function createInstrumentSearch(instruments) {
  const searchTexts = instruments.map(({ name, category }) => normalizeText(`${name} ${category}`));
  return (query) => {
    const words = normalizeText(query).split(/\s+/);
    return instruments.filter((_, index) =>
      words.every((word) => searchTexts[index].includes(word)),
    );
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

// Hyphens are dropped so that "hihat" finds "Hi-hat".
function normalizeText(text) {
  return toAsciiPunctuation(text).toLowerCase().replaceAll('-', '');
}
