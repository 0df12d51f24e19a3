import { useEffect, useState } from 'react';
import { usePlatform } from '../platform/PlatformContext';

/** @returns {'active' | 'inactive' | 'background'} */
const useAppState = () => {
  const { appState } = usePlatform();
  const [state, setState] = useState('active');
  useEffect(() => appState.subscribe(setState), [appState]);
  return state;
};

export default useAppState;
