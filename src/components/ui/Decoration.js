import useIsExtraNarrowLayout from '../../hooks/useIsExtraNarrowLayout';

/** Wraps an icon or avatar that is left out where large text needs its width. */
const Decoration = ({ children }) =>
  useIsExtraNarrowLayout() ? null : children;

export default Decoration;
