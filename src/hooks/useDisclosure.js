import { useCallback, useState } from 'react';

/** Open state for a dialog or a sheet. */
const useDisclosure = () => {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);
  const close = useCallback(() => setIsOpen(false), []);
  return { isOpen, open, close };
};

export default useDisclosure;
