import { LibraryService } from '../library/LibraryService.js';
import { MediaImporter } from '../library/MediaImporter.js';
import { PerformSession } from './PerformSession.js';
import { SetlistService } from './SetlistService.js';
import { SongClick } from './SongClick.js';
import { TrackPlayer } from './TrackPlayer.js';

export function createStageServices(core) {
  const library = new LibraryService(core);
  const importer = new MediaImporter(core);
  const setlists = new SetlistService(core);
  const songClick = new SongClick(core);
  const trackPlayer = new TrackPlayer({ ...core, library });
  const performSession = new PerformSession({ ...core, songClick, trackPlayer });
  return { library, importer, setlists, songClick, trackPlayer, performSession };
}
