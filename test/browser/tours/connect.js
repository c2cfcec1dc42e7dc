export async function visitScreens(app, inspect) {
  await app.open({ permission: 'denied' });
  await app.getControl('Open settings').waitFor();
  await inspect('permission');
  await app.radio.setState('off');
  await inspect('radio off');

  await app.radio.drop();
  await app.radio.setState('ready');
  await inspect('searching');
  await app.radio.restore();
  await app.getControl(/^LT-9/).waitFor();
  await app.radio.drop();
  await app.tap(/^LT-9/);
  await app.getControl('Retry').waitFor();
  await inspect('failed');

  await app.tap('Continue without module');
  await inspect('home without module');
  await app.tap('Kits');
  await inspect('kits without module');
}
