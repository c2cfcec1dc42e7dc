/** The part of AsyncStorage that the app uses, in memory. Set `error` to make every call fail. */
export class MemoryStorage {
  items = new Map();
  error = null;

  async getAllKeys() {
    this.#throwIfFailing();
    return [...this.items.keys()];
  }

  async getItem(key) {
    const [[, text]] = await this.multiGet([key]);
    return text;
  }

  setItem(key, text) {
    return this.multiSet([[key, text]]);
  }

  async multiGet(keys) {
    this.#throwIfFailing();
    return keys.map((key) => [key, this.items.get(key) ?? null]);
  }

  async multiSet(pairs) {
    this.#throwIfFailing();
    for (const [key, text] of pairs) this.items.set(key, text);
  }

  async removeItem(key) {
    this.#throwIfFailing();
    this.items.delete(key);
  }

  #throwIfFailing() {
    if (this.error) throw this.error;
  }
}
