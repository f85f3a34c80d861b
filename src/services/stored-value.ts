import type { z } from 'zod';

import type { KeyValueStorage } from './services';

/** One JSON value in the device's storage. A storage failure is logged, and reads as absent. */
export class StoredValue<Value> {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly schema: z.ZodType<Value>,
  ) {}

  async read(): Promise<Value | null> {
    try {
      const json = await this.storage.getItem(this.key);
      return json === null ? null : this.schema.parse(JSON.parse(json));
    } catch (error) {
      console.warn(`Reading storage key ${this.key} failed`, error);
      return null;
    }
  }

  /** Null removes the value. */
  async write(value: Value | null): Promise<void> {
    try {
      if (value === null) await this.storage.removeItem(this.key);
      else await this.storage.setItem(this.key, JSON.stringify(value));
    } catch (error) {
      console.warn(`Writing storage key ${this.key} failed`, error);
    }
  }
}
