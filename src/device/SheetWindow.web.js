import { useEffect, useRef, useState } from 'react';
import { Modal } from 'react-native';

export const isModalAt = () => true;

export const SheetWindow = ({ visible, onRequestClose, children }) => {
  const dialog = useRef(null);
  const [isShown, setIsShown] = useState(false);
  // Until this one is shown, a dialog beneath it takes the focus back from its first field.
  useEffect(() => {
    if (isShown) dialog.current.querySelector('[data-focus-first]')?.focus();
  }, [isShown]);
  return (
    <Modal
      ref={dialog}
      transparent
      visible={visible}
      onShow={() => setIsShown(true)}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
};
