import { Modal } from 'react-native';

export const isModalAt = () => true;

export const SheetWindow = ({ visible, onRequestClose, children }) => (
  <Modal transparent visible={visible} onRequestClose={onRequestClose}>
    {children}
  </Modal>
);
