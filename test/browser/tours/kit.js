export async function visitScreens(app, inspect) {
  const { width } = app.page.viewportSize();
  await app.openConnected();
  await app.tap('Kits');
  await app.tap('More for kit 12');
  await inspect('list menu');
  await app.tap('Rename');
  await app.getControl('Kit name', 'textbox').fill('Warm Mahogany WW');
  await inspect('rename');
  await app.tap('Rename');
  await app.getControl(/^012 Warm/).waitFor();
  await inspect('list');

  await app.tap('Edit');
  await app.tap('Tune toms');
  await inspect('tune toms');
  await app.tap('Apply and play');
  await app.tap('2 unsaved');
  await inspect('changes');
  await app.tap('Close');
  await inspect('editor');

  await app.tap(/^Snare/);
  await inspect('sound');
  await app.tap(/^G3/);
  await inspect('notes');
  await app.tap('A3', 'radio');
  await app.tap(/browse$/);
  await app.tap(/^Maple Snare 15/);
  await inspect('instruments');
  await app.tap('Done');
  if (width < 1080) {
    await app.tap('EQ', 'tab');
    await inspect('eq');
    await app.tap('Compressor', 'tab');
    await inspect('compressor');
  }

  await app.module.panelSet('snare', 'mute', true);
  await inspect('muted');
  await app.module.powerCycle();
  await app.getControl('Reapply').waitFor();
  await inspect('lost edits');
  await app.radio.drop();
  await app.tap('Reconnect');
  await app.getControl('Choose module').waitFor();
  await inspect('offline');
}
