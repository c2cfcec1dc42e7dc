// The entry of `npm run dev:phone`: every real part of the phone, but the virtual radio and module.
import { registerRootComponent } from 'expo';
import { App } from 'lugtone-mobile/App.js';
import { createPhoneDevice } from 'lugtone-mobile/src/device/createPhoneDevice.js';
import { VirtualModule } from '../module/VirtualModule.js';
import { VirtualRadio } from '../radio/VirtualRadio.js';

const phone = createPhoneDevice();
const virtualModule = new VirtualModule({ clock: phone.clock });
const device = { ...phone, radio: new VirtualRadio({ module: virtualModule, clock: phone.clock }) };

registerRootComponent(() => <App device={device} />);
