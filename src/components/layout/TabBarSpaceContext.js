import { createContext } from 'react';

/** The height that the floating tab bar covers above the bottom safe area. It is 0 outside tabs. */
export default createContext(0);
