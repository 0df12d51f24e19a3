import { Fragment, createContext, useContext } from 'react';

/** A native modal lies above the root view, so an app-wide overlay must also wrap its content. */
export const ModalWrapperContext = createContext(Fragment);

const ModalWrapper = ({ children }) => {
  const Wrapper = useContext(ModalWrapperContext);
  return <Wrapper>{children}</Wrapper>;
};

export default ModalWrapper;
