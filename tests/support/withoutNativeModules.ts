import { vi } from 'vitest';

// The app's pure logic shares files with code that imports these, and Node cannot load them.
vi.mock('react-native', () => ({}));
vi.mock('expo-clipboard', () => ({}));
vi.mock('expo-constants', () => ({ default: {} }));
vi.mock('expo-crypto', () => ({}));
vi.mock('expo-localization', () => ({ getLocales: () => [], getCalendars: () => [] }));
