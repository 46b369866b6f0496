import type { SecureStorage } from '../../../frontend/src/platform/secureStorage';

const KEY_PREFIX = 'secureStorage:';

/** Keeps items unencrypted in localStorage, because a browser has no keychain. */
export const browserSecureStorage: SecureStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(KEY_PREFIX + key)),
  setItem(key, value) {
    localStorage.setItem(KEY_PREFIX + key, value);
    return Promise.resolve();
  },
  deleteItem(key) {
    localStorage.removeItem(KEY_PREFIX + key);
    return Promise.resolve();
  },
};
