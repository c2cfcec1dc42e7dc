// The browser entry: the real App, on the virtual module and on stand-ins for phone-only parts.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from 'lugtone-mobile/App.js';
import { enableScreens } from 'react-native-screens';
import { createBrowserDevice } from './device/createBrowserDevice.js';
import { RigShell } from './panel/RigShell.js';
import { createBrowserRig } from './rig/createBrowserRig.js';
import { createRigApi } from './rig/createRigApi.js';
import { startModuleSound } from './sound/startModuleSound.js';

// Hides covered screens as a phone does. In a browser this is off by default.
enableScreens();

const options = Object.fromEntries(new URLSearchParams(window.location.search));
const hasPanel = options.panel !== 'off';

const rig = createBrowserRig(options);
window.rig = createRigApi(rig);
if (hasPanel) startModuleSound(rig.module);

const device = createBrowserDevice(rig, options);
const app = <App device={device} />;
registerRootComponent(
  options.baseline === 'slider'
    ? require('./BareSlider.js').BareSlider
    : () =>
        hasPanel ? (
          <RigShell rig={rig} device={device}>
            {app}
          </RigShell>
        ) : (
          app
        ),
);
