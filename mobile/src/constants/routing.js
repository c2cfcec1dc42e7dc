import { PADS } from './pads.js';

export const ROUTE_SOURCES = [
  ...PADS.map(({ id, name }) => ({ id, name })),
  { id: 'click', name: 'Click', onlyOutputId: 'headphones' },
  { id: 'backingTrack', name: 'Backing track' },
  { id: 'auxIn', name: 'Aux in' },
];

export const ROUTE_OUTPUTS = [
  { id: 'main', name: 'Main L/R', narrowName: 'Main\nL/R', isOnByDefault: true },
  { id: 'headphones', name: 'Headphones', narrowName: 'Head-\nphones', isOnByDefault: true },
  { id: 'direct1', name: 'Direct 1', narrowName: 'Direct\n1', isOnByDefault: false },
  { id: 'direct2', name: 'Direct 2', narrowName: 'Direct\n2', isOnByDefault: false },
  { id: 'usb', name: 'USB', isOnByDefault: true },
];
