import { createContext } from 'react';

/**
 * While true, the inputs and Touchables under it keep their look and accept no input. A form sets
 * it during its save, whose success would discard any later edit.
 */
const ReadOnlyContext = createContext(false);

export default ReadOnlyContext;
