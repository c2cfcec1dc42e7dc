export async function visitScreens(app, inspect) {
  await app.openConnected();
  await inspect('home');
  await app.tap('Mixer');
  await app.tap('Snare solo', 'switch');
  await app.tap('Tom 1 mute', 'switch');
  await inspect('mixer');
  await app.tap('Back');
  await inspect('unsaved prompt');
  await app.tap('Discard');

  await app.tap('Effects');
  await inspect('effects');
  await app.tap('Back');
  await app.tap('Routing');
  await inspect('routing');
}
