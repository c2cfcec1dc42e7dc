const SAMPLE_RATE_HZ = 8000;
const HEADER_LENGTH = 44;
const NOTES_PER_SECOND = 2;
const BASS_LINE_HZ = [110, 110, 131, 147, 110, 110, 165, 147];

/** The bytes of an 8-bit mono WAV file with a bass line at 120 BPM. */
export function createWav(durationSec) {
  const sampleCount = durationSec * SAMPLE_RATE_HZ;
  const bytes = new Uint8Array(HEADER_LENGTH + sampleCount);
  const view = new DataView(bytes.buffer);
  const writeText = (offset, text) => bytes.set(new TextEncoder().encode(text), offset);

  writeText(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Length of the format chunk
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channels
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ, true); // Bytes a second
  view.setUint16(32, 1, true); // Bytes a frame
  view.setUint16(34, 8, true); // Bits a sample
  writeText(36, 'data');
  view.setUint32(40, sampleCount, true);

  for (let index = 0; index < sampleCount; index++) {
    bytes[HEADER_LENGTH + index] = 128 + 100 * computeAmplitude(index / SAMPLE_RATE_HZ);
  }
  return bytes;
}

function computeAmplitude(timeSec) {
  const notePosition = timeSec * NOTES_PER_SECOND;
  const frequencyHz = BASS_LINE_HZ[Math.floor(notePosition) % BASS_LINE_HZ.length];
  return (1 - (notePosition % 1)) * Math.sin(2 * Math.PI * frequencyHz * timeSec);
}
