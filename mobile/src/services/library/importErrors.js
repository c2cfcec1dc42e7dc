import { MAX_MEDIA_BYTES } from '../../constants/stageLimits.js';
import { AppError } from '../../utils/AppError.js';

const CAUSES = {
  unsupportedType: 'is not a supported type. Import a PDF, MP3, WAV or M4A file.',
  emptyFile: 'is empty. Download or export it again.',
  fileTooLarge: `is too large. The limit is ${MAX_MEDIA_BYTES / 1024 / 1024} MB a file.`,
  copyFailed:
    'could not be copied. Check that it has downloaded and that this phone’s storage is not full.',
};

export function createImportError(code, fileName, cause) {
  return new AppError(`Import failed with ${code}`, {
    code,
    userMessage: `“${fileName}” ${CAUSES[code]}`,
    cause,
  });
}

export function createSignatureError(fileName, extension) {
  return new AppError(`The file has no ${extension} signature`, {
    code: 'signatureMismatch',
    userMessage: `“${fileName}” is not a real ${extension.toUpperCase()} file. It was renamed or is damaged.`,
  });
}

export function createPickerError(cause) {
  return new AppError('The file picker failed', {
    code: 'pickerFailed',
    userMessage: `The file ${CAUSES.copyFailed}`,
    cause,
  });
}
