/** White noise, shaped by `getAmplitude(progress)` with progress from 0 to 1. */
export function createNoiseBuffer(context, seconds, getAmplitude = () => 1) {
  const length = Math.ceil(seconds * context.sampleRate);
  const buffer = new AudioBuffer({ length, sampleRate: context.sampleRate });
  const samples = buffer.getChannelData(0);
  for (let index = 0; index < length; index++) {
    samples[index] = (Math.random() * 2 - 1) * getAmplitude(index / length);
  }
  return buffer;
}
