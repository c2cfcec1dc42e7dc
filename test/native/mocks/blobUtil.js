jest.mock('react-native-blob-util', () => ({ fs: { hash: jest.fn() } }));
