import { createContext, use } from 'react';

export const OverlayContext = createContext(null);

/** Returns the toast and sheet functions of OverlayProvider. */
export function useOverlay() {
    return use(OverlayContext);
}
