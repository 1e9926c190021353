import { Dimensions } from 'react-native';
import { device } from './device';

jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('./device').device.storage);
jest.mock('expo-audio', () => jest.requireActual('./device').audioStandIn);
jest.mock('expo-asset', () => {
  const actual = jest.requireActual('expo-asset');
  const { fromModule } = actual.Asset;
  actual.Asset.fromModule = (file) =>
    file.uri?.endsWith('.qoa') ? jest.requireActual('./device').assetStandIn.fromModule(file) : fromModule(file);
  return actual;
});
jest.mock('expo-file-system', () => jest.requireActual('./phoneFiles').fileSystemStandIn);
jest.mock('../../src/utils/voice/joinWord', () => jest.requireActual('./device').joinerStandIn);
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

// A common phone. The presets' own default has text at 200%.
const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phone, screen: phone });

beforeEach(() => {
  device.reset();
  jest.clearAllMocks();
});
