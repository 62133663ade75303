import { useState } from 'react';

/** The open state of a dialog or an expandable section. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, onOpen: () => setIsOpen(true), onClose: () => setIsOpen(false) };
}
