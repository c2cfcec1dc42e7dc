import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { readServerSettings } from 'lugtone-backend/src/settings.js';
import { spawnCommand, spawnServer } from './support/commands.js';
import { createEmail, findCode } from './support/mail.js';
import { computeSha256 } from './support/records.js';
import { TestBackend } from './support/TestBackend.js';
import { waitUntil } from './support/waitUntil.js';

const backend = await TestBackend.start();
after(() => backend.stop());

async function startSignedIn(context) {
  const server = await spawnServer(backend.env);
  context.after(() => server.child.kill('SIGKILL'));
  return { server, client: await backend.signIn(createEmail(), server.api) };
}

for (const [name, value] of [
  ['DATABASE_URL', 'localhost'],
  ['SMTP_URL', undefined],
  ['MAIL_FROM', 'Lugtone'],
  ['FILES_DIR', ''],
  ['PUBLIC_URL', 'lugtone.example.com'],
  ['PORT', '70000'],
]) {
  test(`the setting ${name}=${value} is refused by name`, () => {
    assert.throws(() => readServerSettings({ ...backend.env, [name]: value }), {
      message: new RegExp(`^${name}: `),
    });
  });
}

test('the server does not start on an invalid setting, and does not print its value', async () => {
  const { result } = spawnCommand('serve', { ...backend.env, SMTP_URL: 'user:password' });
  assert.deepEqual(await result, {
    exitCode: 1,
    output:
      'Cannot start the server: SMTP_URL: Expected a URL that starts with smtp:// or smtps://\n',
  });
});

test('SIGTERM lets an upload in progress finish, then exits with code 0', async (context) => {
  const { server, client } = await startSignedIn(context);
  const { stream, response } = client.beginUpload(computeSha256('chart'), { Connection: 'close' });
  await waitUntil(async () => (await backend.listFiles('staging')).length === 1);

  server.child.kill('SIGTERM');
  await server.waitForOutput(/Shutting down/);
  stream.end('chart');

  assert.equal((await response).status, 204);
  assert.equal((await server.result).exitCode, 0);
});

test('the log lists requests, but no code, token or email address', async (context) => {
  const { server, client } = await startSignedIn(context);
  const { email } = client.account;
  const code = findCode(backend.mailCatcher.messages, email);
  await client.send('POST', `/auth/session?code=${code}`, {
    body: `{"email": "${email}", "code": "${code}"`,
    headers: { 'Content-Type': 'application/json' },
  });
  await client.readBackup();

  server.child.kill('SIGTERM');
  const { output } = await server.result;
  assert.match(output, /"method":"GET","path":"\/backup"/);
  assert.doesNotMatch(output, new RegExp(`["= ]${code}\\b|${client.token}|${email}`));
});
