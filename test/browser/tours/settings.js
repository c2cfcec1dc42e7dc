import { createEmail } from '../../backend/support/mail.js';
import { readMailedCode, submitCode } from '../support/account.js';

export async function visitScreens(app, inspect) {
  const email = `averylongaddresswithnoplacetobreaktheline${createEmail()}`;
  await app.openConnected();
  await app.tap('Settings');
  await inspect('signed out');
  await app.tap(/^Forget module/);
  await inspect('forget module');
  await app.tap('Cancel');

  await app.tap('Sign in');
  await app.tap('Send code');
  await inspect('email error');
  await app.getControl('Email', 'textbox').fill(email);
  await app.tap('Send code');
  await app.getControl('Code', 'textbox').waitFor();
  await inspect('code');
  await submitCode(app, await readMailedCode(app, email));

  // The request waits for the inspection, so that the backup is still running.
  await interceptBackup(app, (route) => inspect('backing up').then(() => route.continue()));
  await app.tap('Back up now');
  await app.getText('Backup complete.').waitFor();
  await inspect('backed up');

  await interceptBackup(app, (route) => route.fulfill({ json: {} }));
  await app.tap('Restore');
  await app.getText(/Try again later/).waitFor();
  await inspect('restore failed');
  await app.tap('Delete account');
  await inspect('delete account');
}

function interceptBackup(app, handleRoute) {
  return app.page.route('**/api/backup', handleRoute, { times: 1 });
}
