import { systemClock } from 'lugtone-mobile/src/device/systemClock.js';
import { createLargeInstrumentSet } from '../module/instruments.js';
import { VirtualModule } from '../module/VirtualModule.js';
import { VirtualRadio } from '../radio/VirtualRadio.js';

const STORAGE_KEY = 'rig/module';

/** Builds the module and the radio from the page's URL options. A reload restarts only the app. */
export function createBrowserRig(options) {
  const clock = systemClock;
  const module = new VirtualModule({
    clock,
    saved: JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
    model: options.model,
    protocolVersion: options.protocol && Number(options.protocol),
    instruments: options.instruments && createLargeInstrumentSet(Number(options.instruments)),
  });
  const saveModule = () => localStorage.setItem(STORAGE_KEY, JSON.stringify(module));
  module.events.on('kit', saveModule);
  window.addEventListener('pagehide', saveModule);

  const state = options.permission ?? options.radio;
  const radio = new VirtualRadio({ module, clock, profileName: options.link, state });
  return { module, radio, clock };
}
