import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Returns a version 4 UUID. Hermes has no global `crypto`, so expo-crypto supplies the bytes. */
export function createId(): string {
  return createUuid({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
}
