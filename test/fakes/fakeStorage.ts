import type { KeyValueStorage } from '@/shared/services/services';

import { waitForLatency } from './latency';

/** Android writes a larger value without an error, and then cannot read it. */
export const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

export interface StorageCall {
  method: keyof KeyValueStorage;
  key: string;
}

export class FakeStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  calls: StorageCall[] = [];
  latencyMilliseconds = 0;
  /** A call for which this returns true rejects and has no effect. */
  shouldFail: (call: StorageCall) => boolean = () => false;

  constructor(entries: Iterable<[string, string]> = []) {
    this.values = new Map(entries);
  }

  async getItem(key: string) {
    await this.beginCall({ method: 'getItem', key });
    const value = this.values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > ANDROID_READ_LIMIT_BYTES) {
      throw new Error(`The value of ${key} exceeds ${ANDROID_READ_LIMIT_BYTES} bytes`);
    }
    return value;
  }

  async setItem(key: string, value: string) {
    await this.beginCall({ method: 'setItem', key });
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    await this.beginCall({ method: 'removeItem', key });
    this.values.delete(key);
  }

  getCalledKeys(method: StorageCall['method']) {
    return this.calls.filter((call) => call.method === method).map((call) => call.key);
  }

  getValuesWithPrefix(keyPrefix: string) {
    return [...this.values].filter(([key]) => key.startsWith(keyPrefix)).map(([, value]) => value);
  }

  private async beginCall(call: StorageCall) {
    this.calls.push(call);
    const isFailure = this.shouldFail(call);
    await waitForLatency(this.latencyMilliseconds);
    if (isFailure) throw new Error(`${call.method} failed for ${call.key}`);
  }
}
