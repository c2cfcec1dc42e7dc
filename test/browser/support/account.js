import { findCode } from '../../backend/support/mail.js';

export async function openSettings(app) {
  await app.tap('Home', 'tab');
  await app.tap('Settings');
}

/** From Settings, goes as far as the Code field. */
export async function requestCode(app, email) {
  await app.tap('Sign in');
  await app.getControl('Email', 'textbox').fill(email);
  await app.tap('Send code');
  await app.getControl('Code', 'textbox').waitFor();
}

export async function readMailedCode(app, email) {
  const response = await app.page.request.get('/caught-mail');
  return findCode(await response.json(), email);
}

export async function submitCode(app, code) {
  await app.getControl('Code', 'textbox').fill(code);
  await app.tap('Sign in');
}

/** Signs in from Settings, and returns there. */
export async function signIn(app, email) {
  await requestCode(app, email);
  await submitCode(app, await readMailedCode(app, email));
  await app.getControl('Back up now').waitFor();
}

export async function runBackup(app) {
  await app.tap('Back up now');
  await app.getText('Backup complete.').waitFor();
}
