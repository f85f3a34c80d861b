import type { KeyValueStorage } from '@/services/services';

/** A group of storage keys that never overwrites a value that it failed to read. */
export class GuardedStorage implements KeyValueStorage {
  private readonly keys = new Set<string>();
  private readonly unreadableKeys = new Set<string>();
  private readonly unwrittenKeys = new Set<string>();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onStatusChange?: (status: { hasError: boolean }) => void,
  ) {}

  /** An unreadable value reads as absent, and stays untouched for the next launch. */
  async getItem(key: string): Promise<string | null> {
    this.keys.add(key);
    try {
      return await this.storage.getItem(key);
    } catch {
      this.unreadableKeys.add(key);
      this.reportStatus();
      return null;
    }
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isClosed || this.unreadableKeys.has(key)) return;
    try {
      await this.storage.setItem(key, value);
      if (this.unwrittenKeys.delete(key)) this.reportStatus();
    } catch {
      this.unwrittenKeys.add(key);
      this.reportStatus();
    }
  }

  removeItem(key: string): Promise<void> {
    return this.storage.removeItem(key);
  }

  /** Ignores every later write. */
  close(): void {
    this.isClosed = true;
  }

  async removeAll(): Promise<void> {
    await Promise.all([...this.keys].map((key) => this.removeItem(key)));
  }

  private reportStatus(): void {
    this.onStatusChange?.({ hasError: this.unreadableKeys.size + this.unwrittenKeys.size > 0 });
  }
}
