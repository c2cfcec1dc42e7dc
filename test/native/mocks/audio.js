jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => {
    const { EventEmitter } = require('expo');
    return Object.assign(new EventEmitter(), {
      duration: 185,
      play: jest.fn(),
      setActiveForLockScreen: jest.fn(),
      remove: jest.fn(),
      release: jest.fn(),
    });
  }),
}));
