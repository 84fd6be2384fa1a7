import { useImperativeHandle, useState } from 'react';
import { Modal } from 'react-native';

export { ScrollView } from 'react-native';

// The real sheet draws nothing until it has been measured, which never happens without a screen.
const ActionSheet = ({
  ref,
  onRequestClose,
  ExtraOverlayComponent,
  children,
}) => {
  const [shown, setShown] = useState(false);
  useImperativeHandle(ref, () => ({ show: () => setShown(true) }), []);
  return (
    <Modal visible={shown} onRequestClose={onRequestClose}>
      {children}
      {ExtraOverlayComponent}
    </Modal>
  );
};

export default ActionSheet;
