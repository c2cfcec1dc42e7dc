jest.mock('react-native-blob-util', () => ({
  fs: { hash: jest.fn(), unlink: jest.fn(), dirs: { CacheDir: '/mock/cache' } },
}));
