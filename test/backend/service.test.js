import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { RATE_LIMITS } from 'lugtone-backend/src/limits.js';
import { renderPrivacyPage } from 'lugtone-backend/src/renderPrivacyPage.js';
import { assertRefusal } from './support/ApiClient.js';
import { createEmail } from './support/mail.js';
import { TestBackend } from './support/TestBackend.js';

const backend = await TestBackend.start(({ env }) => {
  env.TRUSTED_PROXY_COUNT = '1';
  env.MAIL_FROM = '"Drums & <Cymbals>" <help@drums.test>';
});
const { api } = backend;
after(() => backend.stop());

const postEvent = (event, headers) => api.sendJson('POST', '/events', event, headers);

test('an event is accepted and stored', async () => {
  const payload = { name: 'moduleConnected' };
  assert.equal((await postEvent(payload)).status, 202);
  assert.deepEqual(await backend.runQuery('SELECT payload FROM events ORDER BY id DESC LIMIT 1'), [
    { payload },
  ]);
});

test('the cleanup removes events after 90 days', async () => {
  await postEvent({ name: 'crash' });
  await backend.runQuery("UPDATE events SET received_at = now() - interval '90 days'");
  await backend.restart();
  assert.deepEqual(await backend.runQuery('SELECT id FROM events'), []);
});

test('an oversized event is refused', async () => {
  assertRefusal(await postEvent({ name: 'x'.repeat(20_000) }), 413, 'tooLarge');
});

test('a deeply nested event is refused', async () => {
  const event = JSON.parse('['.repeat(9) + ']'.repeat(9));
  assertRefusal(await postEvent(event), 400, 'invalidRequest', /8 levels/);
});

test('clients behind a trusted proxy have separate rate limits', async () => {
  const postFrom = (address) => postEvent({ name: 'crash' }, { 'X-Forwarded-For': address });
  for (let count = 0; count < RATE_LIMITS.eventsPerClient.limit; count++)
    await postFrom('192.0.2.1');
  assertRefusal(await postFrom('192.0.2.1'), 429, 'rateLimited');
  assert.equal((await postFrom('192.0.2.2')).status, 202);
});

test('the privacy page is served with security headers', async () => {
  const { body, headers } = await api.send('GET', '/privacy');
  assert.match(body, /<h1>Privacy in Lugtone/);
  assert.match(headers.get('Content-Security-Policy'), /default-src 'self'/);
});

test('the privacy page names the sender of MAIL_FROM, escaped', async () => {
  const { body } = await api.send('GET', '/privacy');
  assert.match(body, /Drums &#38; &#60;Cymbals&#62; runs this service/);
  assert.match(body, /<a href="mailto:help@drums.test">help@drums.test</);
});

test('the privacy page names the domain of a MAIL_FROM that has no name', async () => {
  assert.match(await renderPrivacyPage('help@drums.test'), / drums.test runs this service/);
});

test('an unknown route gets a JSON 404', async () => {
  assertRefusal(await api.send('GET', '/kits'), 404, 'notFound');
});

test('a malformed path gets a 400', async () => {
  assertRefusal(await api.send('GET', '/firmware/files/%E0%A4%A'), 400, 'invalidRequest');
});

test('the health check fails once the database is gone', async (context) => {
  const ownBackend = await TestBackend.startForTest(context);
  assert.equal((await ownBackend.api.send('GET', '/health')).status, 200);
  await ownBackend.removeStorage();
  assertRefusal(await ownBackend.api.send('GET', '/health'), 503, 'unavailable');
});

test('a code that cannot be mailed gets a 503', async (context) => {
  const ownBackend = await TestBackend.startForTest(context, ({ env }) => {
    // The mail catcher offers no TLS.
    env.SMTP_URL += '?requireTLS=true';
  });
  assertRefusal(await ownBackend.api.postSession({ email: createEmail() }), 503, 'unavailable');
});
