import { expect, test } from './support/fixtures.js';
import { recordPeak } from './support/recordPeak.js';

test.beforeEach(({ app }) => app.openConnected());

async function isRouteEnabled(app, source, output) {
  const { routes } = await app.module.state();
  return routes.find((route) => route.source === source && route.output === output).enabled;
}

test('a channel’s level, pan, mute and solo are saved with the kit', async ({ app }) => {
  await app.tap('Mixer');
  await app.drag(app.getControl('Snare level', 'slider'), 170);
  await app.tap('Snare mute', 'switch');
  await app.tap('Snare solo', 'switch');
  await app.tap('Pan', 'tab');
  await app.typeValue('Snare pan', '-99');
  await app.tap('Save');

  await expect
    .poll(() => app.readPad('snare', 12))
    .toMatchObject({ level: 127, pan: -64, mute: true, solo: true });
});

test('the master level needs no Save', async ({ app }) => {
  await app.tap('Mixer');
  await app.typeValue('Master level', '64');
  await app.tap('Back');

  await expect(app.getControl('Edit kit')).toBeVisible();
  await expect.poll(() => app.module.state()).toMatchObject({ masterLevel: 64 });
});

test('a solo marks the other pads as silent', async ({ app }) => {
  await app.tap('Mixer');
  await app.tap('Snare solo', 'switch');
  await expect(app.getControl(/, silent$/, 'group')).toHaveCount(8);
  await expect(app.getText('Kick')).toHaveCSS('text-decoration-line', 'line-through');
});

test('a meter flashes further for a harder hit', async ({ app, page }) => {
  await app.tap('Mixer');
  const getKickPeak = await recordPeak(page.getByTestId('meter-cover-kick'), 'transform');
  const getSnarePeak = await recordPeak(page.getByTestId('meter-cover-snare'), 'transform');

  await app.module.strike('kick', 30);
  await app.module.strike('snare', 127);

  await expect.poll(getKickPeak).toBeGreaterThan(0);
  await expect.poll(getSnarePeak).toBeGreaterThan(2 * (await getKickPeak()));
});

test('every effect block reaches the module', async ({ app }) => {
  await app.tap('Effects');
  for (const name of ['Ambience', 'Reverb', 'Master compressor', 'Master EQ'])
    await app.tap(name, 'switch');
  await app.tap('Club', 'radio');
  await app.tap('Plate', 'radio');
  await app.typeValue('Ambience level', '90');
  await app.typeValue('Reverb time', '2,5 s');
  await app.typeValue('Ratio', '2');
  await app.typeValue('Low gain', '-3');

  await expect
    .poll(async () => (await app.module.kit()).effects)
    .toMatchObject({
      ambienceOn: true,
      ambienceType: 3,
      ambienceLevel: 90,
      reverbOn: true,
      reverbType: 2,
      reverbTime: 2.5,
      masterComp: { on: true, ratio: 2 },
      masterEqOn: true,
      masterEq: [{ gainDb: -3 }, {}, {}, {}],
    });
});

test('an unknown effect type is shown as such and kept through Save', async ({ app }) => {
  await app.module.panelSet('effects', 'reverbType', 77);
  await app.tap('Effects');
  await expect(app.getControl('Unknown type', 'radio')).toBeChecked();
  await app.tap('Save');
  await expect.poll(() => app.module.slot(12)).toMatchObject({ effects: { reverbType: 77 } });
});

test('Discard on leaving Effects restores the module', async ({ app }) => {
  await app.tap('Effects');
  await app.tap('Reverb', 'switch');
  await expect.poll(() => app.module.kit()).toMatchObject({ dirty: true });
  await app.tap('Back');
  await app.tap('Discard');
  await expect.poll(() => app.module.kit()).toMatchObject({ dirty: false });
});

test('tapping a routing cell toggles it on the module', async ({ app }) => {
  await app.tap('Routing');
  await app.tap('Kick to Direct 1', 'switch');
  await app.tap('Backing track to Main L/R', 'switch');
  await expect.poll(() => isRouteEnabled(app, 'kick', 'direct1')).toBe(true);
  await expect.poll(() => isRouteEnabled(app, 'backingTrack', 'main')).toBe(false);
});

test('a locked click cell gives its reason and stays off', async ({ app, page }) => {
  await app.tap('Routing');
  await app.tap('Click to Main L/R, locked');
  await expect(page.getByRole('status')).toContainText('headphones only');
  expect(await isRouteEnabled(app, 'click', 'main')).toBe(false);
});

test('the routing headings stay in view on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.tap('Routing');
  await app.tap('Aux in to USB', 'switch');
  await expect(app.getText('USB')).toBeInViewport({ ratio: 1 });
});

const SWITCHES_BY_SCREEN = { Mixer: 'Kick mute', Effects: 'Reverb', Routing: 'Kick to Direct 1' };

for (const [screenName, switchName] of Object.entries(SWITCHES_BY_SCREEN)) {
  test(`${screenName} reverts a change when the module is silent`, async ({ app }) => {
    await app.tap(screenName);
    await app.radio.silence(true);
    await app.tap(switchName, 'switch');
    await expect(app.getText(/did not answer/)).toBeVisible();
    await expect(app.getControl(switchName, 'switch')).not.toBeChecked();
  });

  test(`${screenName} is read-only offline`, async ({ app }) => {
    await app.radio.drop();
    await app.tap(screenName);
    await expect(app.getControl(switchName, 'switch')).toBeDisabled();
    await expect(app.getControl('Reconnect')).toBeVisible();
  });
}
