import { useState } from 'react';
import useDisclosure from '../../hooks/useDisclosure';

/**
 * The state of a sheet that acts on a visit. `sheetProps.appointment` is the visit as it was when
 * the sheet opened, or null before that, so the server reports any change made since.
 */
const useVisitSheet = () => {
  const { isOpen, open, close } = useDisclosure();
  const [appointment, setAppointment] = useState(null);

  const openSheet = currentAppointment => {
    setAppointment(currentAppointment);
    open();
  };

  return { openSheet, sheetProps: { appointment, isOpen, onClose: close } };
};

export default useVisitSheet;
