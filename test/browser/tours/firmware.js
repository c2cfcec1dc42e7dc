export async function visitScreens(app, inspect) {
  await app.openOffline();
  await app.tap('Settings');
  await app.tap(/^Firmware/);
  await inspect('no module');
  await app.tap('Connect');
  await app.tap(/^LT-9/);
  await app.getText('Up to date').waitFor();
  await inspect('up to date');

  await app.openConnected({ firmware: 'bad-hash', battery: 'unknown' });
  await app.getControl('Notification', 'status').waitFor();
  await inspect('badge');
  await app.tap(/^Firmware/);
  await inspect('available');
  await app.tap('Install');
  await app.getText('Is your battery charged?').waitFor();
  await inspect('unknown battery');
  await app.tap('Install');
  await app.getControl('Retry').waitFor();
  await app.radio.drop();
  await inspect('failed offline');

  await app.openConnected({ firmware: 'newer', link: 'poor', protocol: 0 });
  await inspect('older protocol');
  await app.tap('Update');
  await app.tap('Install');
  await app.getText('Sending to the module').waitFor();
  await inspect('sending');

  await app.open({ firmware: 'newer', link: 'good' });
  await app.tap(/^LT-9/);
  await app.getControl('Done').waitFor();
  await inspect('complete');
}
