import { LibraryService } from '../library/LibraryService.js';
import { MediaImporter } from '../library/MediaImporter.js';

export function createStageServices(core) {
  return { library: new LibraryService(core), importer: new MediaImporter(core) };
}
