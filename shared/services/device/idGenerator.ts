import { randomUUID } from 'expo-crypto';

import type { IdGenerator } from '../services';

export const deviceIdGenerator: IdGenerator = { generateId: () => randomUUID() };
