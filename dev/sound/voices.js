import { connectInSeries } from './effects.js';
import { createNoiseBuffer } from './noise.js';

// A drum is a sine that falls onto its pitch from `sweep` times higher, plus filtered noise.
// prettier-ignore
const TIMBRES = {
  Kick: { seconds: 0.6, sweep: 3.5, noiseHz: 2500, noiseGain: 0.3, noiseLength: 0.06 },
  Snare: { seconds: 0.35, sweep: 1.4, noiseHz: 3800, noiseGain: 1.1, noiseLength: 1 },
  Tom: { seconds: 0.9, sweep: 1.5, noiseHz: 2200, noiseGain: 0.3, noiseLength: 0.1 },
  'Hi-hat': { seconds: 0.16, noiseHz: 9000, noiseGain: 0.8, noiseLength: 1 },
  Crash: { seconds: 2.4, noiseHz: 5500, noiseGain: 0.9, noiseLength: 1 },
  Ride: { seconds: 1.8, noiseHz: 7500, noiseGain: 0.5, noiseLength: 1 },
  Percussion: { seconds: 0.35, sweep: 1.2, noiseHz: 3000, noiseGain: 0.4, noiseLength: 0.12 },
  'Bells and blocks': { seconds: 0.3, sweep: 1, noiseHz: 4000, noiseGain: 0.3, noiseLength: 0.08 },
  Shakers: { seconds: 0.2, noiseHz: 6500, noiseGain: 0.8, noiseLength: 1 },
  Electronic: { seconds: 0.7, sweep: 6, noiseHz: 1500, noiseGain: 0.15, noiseLength: 0.3 },
};

const SWEEP_SECONDS = 0.04;
const SILENT_GAIN = 0.0005;
const noiseBuffers = new WeakMap();

export function createDrumVoice(context, instrument, { tune, decay, velocity }) {
  const timbre = TIMBRES[instrument.category];
  const pitchRatio = 2 ** (tune / 12);
  // From 0.7 to 1.3, so that instruments of one category differ.
  const character = 0.7 + ((instrument.id * 37) % 61) / 100;
  const seconds = timbre.seconds * character * (0.2 + decay / 70);
  const output = new GainNode(context, { gain: (velocity / 127) ** 1.5 });

  if (instrument.pitchHz) {
    const pitchHz = instrument.pitchHz * pitchRatio;
    const tone = new OscillatorNode(context, { type: character > 1 ? 'triangle' : 'sine' });
    tone.frequency.setValueAtTime(pitchHz * timbre.sweep, context.currentTime);
    tone.frequency.exponentialRampToValueAtTime(pitchHz, context.currentTime + SWEEP_SECONDS);
    playDecaying(context, tone, 1, seconds).connect(output);
  }

  if (!noiseBuffers.has(context)) noiseBuffers.set(context, createNoiseBuffer(context, 2));
  const noise = new AudioBufferSourceNode(context, {
    buffer: noiseBuffers.get(context),
    loop: true,
  });
  const frequency = Math.min(timbre.noiseHz * character * pitchRatio, 18000);
  return connectInSeries([
    playDecaying(context, noise, timbre.noiseGain, seconds * timbre.noiseLength),
    new BiquadFilterNode(context, { type: 'bandpass', frequency, Q: 0.8 }),
    output,
  ]);
}

export function createClickVoice(context, isAccent, volume) {
  const tone = new OscillatorNode(context, { frequency: isAccent ? 1760 : 1175 });
  return playDecaying(context, tone, Math.max(volume / 2, SILENT_GAIN), 0.06);
}

function playDecaying(context, source, gain, seconds) {
  const envelope = new GainNode(context);
  envelope.gain.setValueAtTime(gain, context.currentTime);
  envelope.gain.exponentialRampToValueAtTime(SILENT_GAIN, context.currentTime + seconds);
  source.start();
  source.stop(context.currentTime + seconds);
  return source.connect(envelope);
}
