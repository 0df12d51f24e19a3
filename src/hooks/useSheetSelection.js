import { useState } from 'react';
import useDisclosure from './useDisclosure';

/**
 * The state of a sheet of choices. `select(value)` closes it, and `onSelect(value)` runs once it is
 * hidden, when iOS can present the next modal.
 */
const useSheetSelection = onSelect => {
  const { isOpen, open, close } = useDisclosure();
  const [selectedValue, setSelectedValue] = useState(null);

  const select = value => {
    setSelectedValue(value);
    close();
  };

  const handleHidden = () => {
    if (selectedValue !== null) {
      setSelectedValue(null);
      onSelect(selectedValue);
    }
  };

  return {
    open,
    select,
    sheetProps: { isOpen, onClose: close, onHidden: handleHidden },
  };
};

export default useSheetSelection;
