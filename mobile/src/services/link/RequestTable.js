/** The requests that await the module's answer. Each has an `id` and one timer. */
export class RequestTable {
  #clock;
  #idCount;
  #requests = new Map();
  #lastId = 0;
  #closeError = null;

  /** Ids wrap around at `idCount`, the range of their field on the wire. */
  constructor({ clock, idCount }) {
    this.#clock = clock;
    this.#idCount = idCount;
  }

  /** Adds a request with `fields` and passes it to `send`. Settles when the request does. */
  open(fields, send) {
    if (this.#closeError) return Promise.reject(this.#closeError);
    return new Promise((resolve, reject) => {
      const request = { ...fields, id: this.#allocateId(), timer: null, resolve, reject };
      this.#requests.set(request.id, request);
      send(request);
    });
  }

  get(id) {
    return this.#requests.get(id);
  }

  getAll() {
    return [...this.#requests.values()];
  }

  restartTimer(request, onTimeout, timeoutMs) {
    this.#clock.clearTimeout(request.timer);
    request.timer = this.#clock.setTimeout(onTimeout, timeoutMs);
  }

  resolve(request, value) {
    this.#removeRequest(request);
    request.resolve(value);
  }

  reject(request, error) {
    this.#removeRequest(request);
    request.reject(error);
  }

  /** Rejects the open requests, and all later ones, with `error`. */
  close(error) {
    this.#closeError = error;
    for (const request of this.getAll()) this.reject(request, error);
  }

  #allocateId() {
    do {
      this.#lastId = (this.#lastId + 1) % this.#idCount;
    } while (this.#requests.has(this.#lastId));
    return this.#lastId;
  }

  #removeRequest(request) {
    this.#clock.clearTimeout(request.timer);
    this.#requests.delete(request.id);
  }
}
