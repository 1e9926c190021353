import * as fc from 'fast-check';

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));

globalThis.requestAnimationFrame ??= (work) => setTimeout(work);

fc.configureGlobal({ seed: 20270105 });
