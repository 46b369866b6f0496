import type { SecureStorage } from '../../../frontend/src/platform/secureStorage';

export class FakeSecureStorage implements SecureStorage {
  readonly items = new Map<string, string>();

  getItem(key: string): Promise<string | null> {
    return Promise.resolve(this.items.get(key) ?? null);
  }

  setItem(key: string, value: string): Promise<void> {
    // expo-secure-store applies the same rule.
    if (!/^[\w.-]+$/.test(key)) {
      return Promise.reject(new Error(`Invalid secure storage key: ${key}`));
    }
    this.items.set(key, value);
    return Promise.resolve();
  }

  deleteItem(key: string): Promise<void> {
    this.items.delete(key);
    return Promise.resolve();
  }
}
