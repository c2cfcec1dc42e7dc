/** The setlist's songs in order. After a restore it can name a song that this phone lacks. */
export function listSongs(setlist, songsById) {
  return setlist.songIds.map((id) => songsById[id]).filter(Boolean);
}

/** A copy of `ids` in which `id` has the index that `targetId` had. */
export function moveId(ids, id, targetId) {
  const movedIds = ids.filter((otherId) => otherId !== id);
  movedIds.splice(ids.indexOf(targetId), 0, id);
  return movedIds;
}

export function getBeatsPerBar(timeSig) {
  return Number(timeSig.split('/')[0]);
}

/** The index at which Perform continues. `position` is the stored `{ setlistId, songId }`, if any. */
export function getResumeIndex(position, setlistId, songs) {
  if (position?.setlistId !== setlistId) return 0;
  const index = songs.findIndex(({ id }) => id === position.songId);
  return Math.max(0, index);
}
