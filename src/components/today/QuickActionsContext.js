import { createContext } from 'react';

/** The result of useQuickActions. It reaches the buttons without rendering their cards again. */
export default createContext(null);
