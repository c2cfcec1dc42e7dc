jest.mock('expo-battery', () => ({ getBatteryLevelAsync: jest.fn(async () => 1) }));
