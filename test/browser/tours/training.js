import { seedSessions } from '../support/trainingSessions.js';

export async function visitScreens(app, inspect) {
  await app.openOffline();
  await app.tap('Training');
  await app.getText('No runs yet').waitFor();
  await inspect('empty history');
  await app.tap(/^Tempo check/);
  await inspect('set-up offline');

  await seedSessions(app.page, 30);
  await app.openConnected();
  await app.tap('Training');
  await app.getControl(/^Score 99/).waitFor();
  await inspect('history');
  await app.tap(/^Score 98, Dynamics/);
  await inspect('past run');
  await app.tap('Back');

  await app.tap(/^Speed builder/);
  await inspect('set-up');
  await app.module.playAlong({ padId: 'snare', offsetMs: 3 });
  await app.tap('Start');
  await inspect('countdown');
  await app.getText('On time').waitFor();
  await inspect('running');
  await app.tap('Stop');
  await inspect('result');
}
