import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EntryLength } from '../../domain/journal';
import type { SaveStatus } from '../../store/autosaver';

export interface EditorState {
  text: string;
  length: EntryLength;
  saveStatus: SaveStatus;
  wasDeletedElsewhere: boolean;
  /** Saves the text now. Resolves to false when the write failed. */
  flush: () => Promise<boolean>;
  /** Resolves to false when the write failed. */
  deleteEntry: () => Promise<boolean>;
}

/**
 * The editor publishes its state here, and each control around it selects only what it shows, so
 * that a keystroke renders nothing but the editor.
 */
export type EditorStore = StoreApi<EditorState>;

export function createEditorStore(): EditorStore {
  return createStore<EditorState>(() => ({
    text: '',
    length: 'blank',
    saveStatus: 'idle',
    wasDeletedElsewhere: false,
    flush: () => Promise.resolve(true),
    deleteEntry: () => Promise.resolve(false),
  }));
}
