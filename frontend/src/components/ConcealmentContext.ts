import { createContext } from 'react';

/**
 * True inside content that the app lock hides. Overlays and announcements escape their parent
 * view, so each of them has to check it.
 */
export const ConcealmentContext = createContext(false);
