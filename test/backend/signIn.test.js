import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ApiClient, assertRefusal } from './support/ApiClient.js';
import { createEmail, findCode, getWrongCode } from './support/mail.js';
import { createSong, EMPTY_BACKUP } from './support/records.js';
import { TestBackend } from './support/TestBackend.js';

const backend = await TestBackend.start();
const { api, mailCatcher } = backend;
after(() => backend.stop());

function sendWrongCodes(email, code, count) {
  const body = { email, code: getWrongCode(code) };
  return Promise.all(Array.from({ length: count }, () => api.postSession(body)));
}

test('a code is mailed over SMTP to the address, from MAIL_FROM', async () => {
  const response = await api.postSession({ email: "o'brien+kit@example.com" });
  const [{ from, to, text }] = mailCatcher.messages;
  assert.equal(response.status, 202);
  assert.deepEqual([from, to], ['support@lugtone.test', ["o'brien+kit@example.com"]]);
  assert.match(text, /code is \d{6}\n/);
});

test('the mailed code gives a token for the account', async () => {
  const email = createEmail();
  const client = await backend.signIn(email);
  assert.equal(client.account.email, email);
  assert.deepEqual(await client.readBackup(), EMPTY_BACKUP);
});

test('known and unknown addresses get the same response', async () => {
  const { account } = await backend.signIn();
  const known = await api.postSession({ email: account.email });
  const unknown = await api.postSession({ email: createEmail() });
  assert.deepEqual([known.status, known.body], [unknown.status, unknown.body]);
});

test('letter case and spaces in the address and the code are ignored', async () => {
  const { account } = await backend.signIn('sam@example.com');
  await api.postSession({ email: ' Sam@Example.COM ' });
  const code = findCode(mailCatcher.messages, 'sam@example.com').replace(/\d{3}/g, '$& ');
  const { body } = await api.postSession({ email: 'SAM@example.com', code });
  assert.deepEqual(body.account, account);
});

test('a code works once, also when sent twice concurrently', async () => {
  const email = createEmail();
  const body = { email, code: await backend.requestCode(email) };
  const responses = await Promise.all([api.postSession(body), api.postSession(body)]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 401]);
});

test('a code does not work for another address', async () => {
  const code = await backend.requestCode(createEmail());
  assertRefusal(await api.postSession({ email: createEmail(), code }), 401, 'invalidCode');
});

for (const [wrongCount, expectedStatus] of [
  [4, 200],
  [5, 401],
]) {
  test(`the right code after ${wrongCount} wrong ones gets ${expectedStatus}`, async () => {
    const email = createEmail();
    const code = await backend.requestCode(email);
    await sendWrongCodes(email, code, wrongCount);
    assert.equal((await api.postSession({ email, code })).status, expectedStatus);
  });
}

test('a new code has attempts of its own', async () => {
  const email = createEmail();
  await sendWrongCodes(email, await backend.requestCode(email), 5);
  assert.equal((await backend.signIn(email)).account.email, email);
});

for (const [age, expectedStatus] of [
  ['9 minutes', 200],
  ['10 minutes', 401],
]) {
  test(`a code that is ${age} old gets ${expectedStatus}`, async () => {
    const email = createEmail();
    const code = await backend.requestCode(email);
    await backend.runQuery('UPDATE sign_in_codes SET expires_at = expires_at - $1::interval', [
      age,
    ]);
    assert.equal((await api.postSession({ email, code })).status, expectedStatus);
  });
}

test('the database holds no code and no token in plain form', async () => {
  const { token, account } = await backend.signIn();
  const code = await backend.requestCode(account.email);
  const [row] = await backend.runQuery(
    'SELECT code_hash, token_hash FROM sign_in_codes, access_tokens WHERE email = $1 AND account_id = $2',
    [account.email, account.id],
  );
  const stored = Buffer.concat(Object.values(row));
  const secrets = [code, token, Buffer.from(token, 'base64url')];
  assert.deepEqual(
    secrets.filter((secret) => stored.includes(secret)),
    [],
  );
});

test('a sixth code for one address, in any letter case, is refused and not mailed', async () => {
  const email = createEmail();
  await Promise.all(Array.from({ length: 5 }, () => api.postSession({ email })));
  const response = await api.postSession({ email: email.toUpperCase() });
  assertRefusal(response, 429, 'rateLimited');
  assert.ok(Number(response.headers.get('Retry-After')) > 0);
  assert.equal(mailCatcher.messages.filter(({ to }) => to.includes(email)).length, 5);
});

const INVALID_EMAILS = {
  'no address': undefined,
  'no domain': 'sam@example',
  'two addresses': 'a@example.com,b@example.com',
  'a line break': 'a@example.com\r\nBcc: b@example.com',
  'an array': ['a@example.com'],
  'an overlong address': `${'a'.repeat(250)}@example.com`,
};
for (const [description, email] of Object.entries(INVALID_EMAILS)) {
  test(`a sign-in with ${description} is refused`, async () => {
    assertRefusal(await api.postSession({ email }), 400, 'invalidRequest', /^email: /);
  });
}

test('an unknown token is refused', async () => {
  const client = new ApiClient(api.url, { token: 'unknown' });
  assertRefusal(await client.send('GET', '/backup'), 401, 'invalidToken');
});

test('an expired token is refused', async () => {
  const client = await backend.signIn();
  await backend.runQuery("UPDATE access_tokens SET expires_at = expires_at - interval '180 days'");
  assertRefusal(await client.send('GET', '/backup'), 401, 'invalidToken');
});

const FILE_PATH = `/backup/files/${'0'.repeat(64)}`;
for (const route of [
  'GET /backup',
  'PUT /backup',
  `GET ${FILE_PATH}`,
  `PUT ${FILE_PATH}`,
  'DELETE /auth/session',
  'DELETE /account',
]) {
  test(`${route} needs a token`, async () => {
    assertRefusal(await api.send(...route.split(' ')), 401, 'invalidToken');
  });
}

test('signing out revokes only that token', async () => {
  const phone = await backend.signIn();
  const tablet = await backend.signIn(phone.account.email);
  await phone.send('DELETE', '/auth/session');
  assertRefusal(await phone.send('GET', '/backup'), 401, 'invalidToken');
  assert.deepEqual(await tablet.readBackup(), EMPTY_BACKUP);
});

test('deleting an account erases its rows and files, and no others', async () => {
  const [client, other] = await Promise.all([backend.signIn(), backend.signIn()]);
  for (const owner of [client, other]) {
    await owner.putBackup({ songs: [createSong()] });
    await owner.putFile('chart');
  }

  await client.send('DELETE', '/account');

  const owners = await backend.runQuery(
    'SELECT account_id FROM backup_records UNION SELECT account_id FROM backup_files',
  );
  assert.deepEqual(owners, [{ account_id: other.account.id }]);
  assert.deepEqual(await backend.listFiles('accounts'), [other.account.id]);
  assertRefusal(await client.send('GET', '/backup'), 401, 'invalidToken');
});
