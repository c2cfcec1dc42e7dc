import { NativeModules } from 'react-native';
import { nativeBleModule } from '../support/nativeBle.js';

NativeModules.BlePlx = nativeBleModule;
