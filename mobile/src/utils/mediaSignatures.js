/** How much of a file's start `matchesSignature` needs. */
export const SIGNATURE_LENGTH = 4096;

// Each pattern runs on the file's start, read as one character a byte.
const SIGNATURES = {
  // PDF readers accept up to 1024 bytes before the header.
  pdf: /^[^]{0,1024}%PDF-/,
  // An ID3 tag, or zero padding and then the sync word of an MPEG layer III frame.
  mp3: /^(ID3|\0*\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/,
  wav: /^(RIFF|RF64|BW64)[^]{4}WAVE/,
  // The brand after `ftyp` varies with the encoder.
  m4a: /^[^]{4}ftyp/,
};

export function matchesSignature(extension, leadingBytes) {
  return SIGNATURES[extension].test(String.fromCharCode(...leadingBytes));
}
