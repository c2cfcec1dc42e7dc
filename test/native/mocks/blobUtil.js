jest.mock('react-native-blob-util', () => ({
  fs: { cp: jest.fn(), hash: jest.fn(), unlink: jest.fn(), dirs: { CacheDir: '/mock/cache' } },
}));
