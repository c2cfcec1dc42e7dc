import { createStore } from 'zustand/vanilla';
import {
  MAX_MEDIA_BYTES,
  MAX_MEDIA_TITLE_LENGTH,
  MEDIA_KIND_BY_EXTENSION,
} from '../../constants/stageLimits.js';
import { AppError } from '../../utils/AppError.js';
import { matchesSignature, SIGNATURE_LENGTH } from '../../utils/mediaSignatures.js';
import { normalizeTitle, truncateTitle } from '../../utils/titles.js';
import { createImportError, createPickerError, createSignatureError } from './importErrors.js';

/** Checks picked files and adds them to the library. A failed import leaves nothing behind. */
export class MediaImporter {
  /** `errors` has an AppError for each file of the last import that was refused. */
  store = createStore(() => ({ isImporting: false, errors: [] }));

  #device;
  #userData;

  constructor({ device, userData }) {
    this.#device = device;
    this.#userData = userData;
  }

  /** Opens the system picker, and resolves to the media items that were added. */
  async importFromPicker() {
    if (this.store.getState().isImporting) return [];
    // Set before picking, because the picker copies the files before it resolves.
    this.store.setState({ isImporting: true, errors: [] });
    const items = [];
    const errors = [];
    const pickedFiles = await this.#device.pickFiles().catch((error) => {
      errors.push(createPickerError(error));
      return [];
    });
    for (const pickedFile of pickedFiles) {
      try {
        items.push(await this.importFile(pickedFile));
      } catch (error) {
        errors.push(error);
      }
    }
    this.store.setState({ isImporting: false, errors });
    return items;
  }

  clearErrors() {
    this.store.setState({ errors: [] });
  }

  dismissFirstError() {
    this.store.setState(({ errors }) => ({ errors: errors.slice(1) }));
  }

  /** `size` is what the picker reported, and can be missing. Resolves to the new media item. */
  async importFile({ uri, name, size }) {
    const { files, createId, clock } = this.#device;
    const { title, extension } = parseFileName(name);
    if (!Object.hasOwn(MEDIA_KIND_BY_EXTENSION, extension)) {
      await Promise.allSettled([files.removePickedFile(uri)]);
      throw createImportError('unsupportedType', name);
    }

    const id = createId();
    const kind = MEDIA_KIND_BY_EXTENSION[extension];
    const localUri = `media/${id}.${extension}`;
    try {
      if (size > MAX_MEDIA_BYTES) throw createImportError('fileTooLarge', name);
      await files.importFile(uri, localUri);
      const sizeBytes = await files.getSize(localUri);
      await this.#validateContent({ name, extension, localUri, sizeBytes });
      const item = {
        id,
        kind,
        title,
        extension,
        localUri,
        sizeBytes,
        durationSec: kind === 'audio' ? await this.#readDuration(localUri) : null,
        lastPage: 1,
        cloudKey: null,
        importedAt: new Date(clock.now()).toISOString(),
      };
      await this.#userData.runTransaction(['media'], ({ save }) => save('media', item));
      return item;
    } catch (error) {
      await Promise.allSettled([files.removeFile(localUri), files.removePickedFile(uri)]);
      throw error instanceof AppError ? error : createImportError('copyFailed', name, error);
    }
  }

  async #validateContent({ name, extension, localUri, sizeBytes }) {
    if (sizeBytes === 0) throw createImportError('emptyFile', name);
    if (sizeBytes > MAX_MEDIA_BYTES) throw createImportError('fileTooLarge', name);
    const leadingBytes = await this.#device.files.readBytes(localUri, 0, SIGNATURE_LENGTH);
    if (!matchesSignature(extension, leadingBytes)) throw createSignatureError(name, extension);
  }

  /** Resolves to null if the player cannot load the track. */
  async #readDuration(localUri) {
    const { files, loadTrack } = this.#device;
    const track = await loadTrack(await files.getUri(localUri)).catch(() => null);
    track?.release();
    return track?.durationSec ?? null;
  }
}

function parseFileName(fileName) {
  const [, baseName = '', extension = ''] = /^(.*)\.(\w+)$/.exec(normalizeTitle(fileName)) ?? [];
  return {
    title: truncateTitle(baseName, MAX_MEDIA_TITLE_LENGTH) || 'Untitled',
    extension: extension.toLowerCase(),
  };
}
