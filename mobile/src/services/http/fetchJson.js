/**
 * Sends a request, with `body` (any value, if given) encoded as JSON. Resolves to
 * `{ status, body }` for every status, where `body` is null unless the response is JSON. Rejects on
 * a network failure, or if the whole response has not arrived after `timeoutMs`.
 */
export async function fetchJson({ fetch, clock }, url, { method, headers, body, timeoutMs }) {
  const controller = new AbortController();
  const timer = clock.setTimeout(() => controller.abort(), timeoutMs);
  const contentHeaders = body === undefined ? {} : { 'Content-Type': 'application/json' };
  try {
    const response = await fetch(url, {
      method,
      headers: { Accept: 'application/json', ...contentHeaders, ...headers },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    return { status: response.status, body: parseJson(await response.text()) };
  } finally {
    clock.clearTimeout(timer);
  }
}

/** Returns null if `text` is not JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
