import { EQ_BANDS } from 'lugtone-mobile/src/constants/parameters.js';
import { createNoiseBuffer } from './noise.js';

const SEND_BOOST = 4;

/** Returns the last node. */
export function connectInSeries(nodes) {
  return nodes.reduce((source, destination) => source.connect(destination));
}

export function createEq(context, groupId, getValue) {
  return EQ_BANDS.map(
    ({ id }) =>
      new BiquadFilterNode(context, {
        type: 'peaking',
        frequency: getValue(`${groupId}.eq.${id}.freqHz`),
        gain: getValue(`${groupId}.eq.${id}.gainDb`),
        Q: getValue(`${groupId}.eq.${id}.q`),
      }),
  );
}

export function createCompressor(context, groupId, getValue) {
  const getSetting = (field) => getValue(`${groupId}.comp.${field}`);
  if (!getSetting('on')) return [];
  return [
    new DynamicsCompressorNode(context, {
      threshold: getSetting('thresholdDb'),
      ratio: getSetting('ratio'),
      attack: getSetting('attackMs') / 1000,
      release: getSetting('releaseMs') / 1000,
      knee: 0,
    }),
    new GainNode(context, { gain: 10 ** (getSetting('makeupDb') / 20) }),
  ];
}

/** A shared reverb, whose impulse response is rebuilt only when its length changes. */
export function createReverb(context) {
  let convolver = null;
  let currentSeconds = null;
  return {
    addSend(source, gain, seconds) {
      if (seconds !== currentSeconds) {
        currentSeconds = seconds;
        const buffer = createNoiseBuffer(context, seconds, (progress) => 0.001 ** progress);
        convolver = new ConvolverNode(context, { buffer });
        convolver.connect(context.destination);
      }
      connectInSeries([source, new GainNode(context, { gain: gain * SEND_BOOST }), convolver]);
    },
  };
}
