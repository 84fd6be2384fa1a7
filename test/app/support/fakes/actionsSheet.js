import { useImperativeHandle, useState } from 'react';
import { Modal, View } from 'react-native';

export { ScrollView } from 'react-native';

// The real sheet draws nothing until it has been measured, which never happens without a screen.
const ActionSheet = ({
  ref,
  isModal = true,
  onRequestClose,
  ExtraOverlayComponent,
  children,
}) => {
  const [shown, setShown] = useState(false);
  useImperativeHandle(ref, () => ({ show: () => setShown(true) }), []);
  const Frame = isModal ? Modal : View;
  return (
    shown && (
      <Frame onRequestClose={onRequestClose}>
        {children}
        {ExtraOverlayComponent}
      </Frame>
    )
  );
};

export default ActionSheet;
