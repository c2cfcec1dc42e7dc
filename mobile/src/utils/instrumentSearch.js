import { toAsciiPunctuation } from './text.js';

/** Returns `search(query)`: the instruments whose name or category holds every word of `query`. */
export function createInstrumentSearch(instruments) {
  const entries = instruments.map((instrument) => ({
    instrument,
    text: normalizeText(`${instrument.name} ${instrument.category}`),
  }));
  return (query) => {
    let matches = entries;
    for (const word of normalizeText(query).split(/\s+/)) {
      matches = matches.filter(({ text }) => text.includes(word));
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

// Hyphens are dropped so that "hihat" finds "Hi-hat".
function normalizeText(text) {
  return toAsciiPunctuation(text).toLowerCase().replaceAll('-', '');
}
