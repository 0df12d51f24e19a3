import { useState } from 'react';
import useTimeout from '../../hooks/useTimeout';
import { DOUBLE_TAP_INTERVAL_MS } from '../../theme';
import Button from './Button';

/**
 * A Button that ignores taps just after it appears. The previous page's button was in the same
 * position, and a double tap on it must not skip, decide or submit a page that was not read.
 */
const SingleTapButton = props => {
  const [isReady, setIsReady] = useState(false);
  useTimeout(() => setIsReady(true), DOUBLE_TAP_INTERVAL_MS);
  return <Button {...props} disabled={!isReady || props.isBusy} />;
};

export default SingleTapButton;
