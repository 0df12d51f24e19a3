import { useState } from 'react';

/** The open state of a sheet or picker. */
const useDisclosure = () => {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
};

export default useDisclosure;
