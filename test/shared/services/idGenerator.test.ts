import { deviceIdGenerator } from '@/shared/services/device/idGenerator';

jest.mock('expo-crypto', () => ({ randomUUID: () => '6f1c2a52-4b0e-4c57-9a55-0d6a3f1e8b21' }));

test('returns a UUID from expo-crypto', () => {
  expect(deviceIdGenerator.generateId()).toBe('6f1c2a52-4b0e-4c57-9a55-0d6a3f1e8b21');
});
