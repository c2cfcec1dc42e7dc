import { isPadSilenced } from 'lugtone-mobile/src/utils/values.js';
import { createCompressor, createEq, createReverb, connectInSeries } from './effects.js';
import { createClickVoice, createDrumVoice } from './voices.js';

const MAX_LEVEL = 127;
const AMBIENCE_SECONDS_PER_TYPE = 0.15;

/** Plays the virtual module's headphone output through Web Audio. */
export function startModuleSound(module) {
  let output = null;
  // Browsers start audio only after the user has touched the page.
  window.addEventListener('pointerdown', () => (output ??= createOutput(module)), {
    capture: true,
  });
  module.events.on('hit', (hit) => output?.playHit(hit));
  module.events.on('beat', (beat) => output?.playBeat(beat));
}

function createOutput(module) {
  const context = new AudioContext({ latencyHint: 'interactive' });
  const ambience = createReverb(context);
  const reverb = createReverb(context);
  const getValue = (id) => module.kits.getValue(id);
  const getGain = (id) => (getValue(id) / MAX_LEVEL) ** 2;
  const isRouted = (sourceId) => getValue(`module.route.${sourceId}.headphones`) === 1;

  function playHit({ padId, velocity }) {
    const instrument = module.instruments.find(
      ({ id }) => id === getValue(`${padId}.instrumentId`),
    );
    if (!instrument || !isRouted(padId) || isPadSilenced(module.kits.editBuffer, padId)) return;
    const settings = {
      tune: getValue(`${padId}.tune`),
      decay: getValue(`${padId}.decay`),
      velocity,
    };
    const mix = connectInSeries([
      createDrumVoice(context, instrument, settings),
      ...createEq(context, padId, getValue),
      ...createCompressor(context, padId, getValue),
      new GainNode(context, { gain: getGain(`${padId}.level`) }),
      new StereoPannerNode(context, { pan: getValue(`${padId}.pan`) / 64 }),
      ...(getValue('master.eqOn') ? createEq(context, 'master', getValue) : []),
      ...createCompressor(context, 'master', getValue),
      new GainNode(context, { gain: getGain('module.masterLevel') }),
    ]);
    mix.connect(context.destination);
    if (getValue('effects.ambienceOn')) {
      const seconds = (getValue('effects.ambienceType') + 1) * AMBIENCE_SECONDS_PER_TYPE;
      ambience.addSend(mix, getGain('effects.ambienceLevel'), seconds);
    }
    if (getValue('effects.reverbOn')) {
      reverb.addSend(mix, getGain('effects.reverbLevel'), getValue('effects.reverbTime'));
    }
  }

  function playBeat({ isMuted, isAccent, volume }) {
    if (isMuted || !isRouted('click')) return;
    createClickVoice(context, isAccent, volume / MAX_LEVEL).connect(context.destination);
  }

  return { playHit, playBeat };
}
