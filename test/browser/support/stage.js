export async function openSetlist(app, name) {
  await app.tap('On Stage', 'tab');
  await app.tap(new RegExp(`^${name} \\d+ songs?$`));
}

/** The rows of the open setlist, as "1. Title". */
export function getSongRows(app) {
  return app.getText(/^\d+\. /);
}

/** Opens a row's menu and taps each of `labels` in turn. */
export async function tapMenuItems(app, rowTitle, ...labels) {
  await app.tap(`More for ${rowTitle}`);
  for (const label of labels) await app.tap(label);
}
