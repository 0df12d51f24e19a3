import { createContext, useContext } from 'react';

export const PlatformContext = createContext(null);

/** @returns {import('./contracts').Platform} */
export const usePlatform = () => useContext(PlatformContext);
