import { Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import { useIsSystemScreenShown } from './systemScreens';

// Left to itself, a modal turns an iPhone upright.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/**
 * Told to close while it holds another, an iOS modal closes only that one and
 * stays, unseen, over the app. So there a sheet inside a sheet is a plain view.
 */
export const isModalAt = depth => depth === 0 || Platform.OS !== 'ios';

// As in a modal, a touch must not reach the sheet beneath.
const keepTouch = () => true;

// It lies over the system's own screens too, so it steps aside while one shows.
const Overlay = ({ children }) => {
  const isAside = useIsSystemScreenShown();
  return (
    <View style={styles.anchor} onStartShouldSetResponder={keepTouch}>
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!isAside}>
        <View
          collapsable={false}
          style={[styles.content, isAside && styles.aside]}
        >
          {children}
        </View>
      </FullWindowOverlay>
    </View>
  );
};

/** Draws its children over the whole window, and over the `depth` sheets that it lies in. */
export const SheetWindow = ({ depth, visible, onRequestClose, children }) => {
  if (!visible) return null;
  // Android's modal is a window of its own, which the app's root does not cover.
  const content = <GestureHandlerRootView>{children}</GestureHandlerRootView>;
  return isModalAt(depth) ? (
    <Modal
      transparent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  ) : (
    <Overlay>{content}</Overlay>
  );
};

const styles = StyleSheet.create({
  anchor: { position: 'absolute' },
  content: { flex: 1 },
  aside: { opacity: 0, pointerEvents: 'none' },
});
