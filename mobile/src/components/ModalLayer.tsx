import { useIsFocused } from '@react-navigation/native';
import { useId, useLayoutEffect, type PropsWithChildren } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';

import { removeModal, setModalContent, useModalStack } from './modalStack';
import { ToastHost } from './Toast';

interface ModalLayerProps extends PropsWithChildren {
  label: string;
  /** Called for Android back and for Escape. */
  onRequestClose: () => void;
}

// iOS refuses to present a modal beside another, and leaves an empty one that blocks all touches
// when two nested ones close together. There, the bottom modal renders the content of the others.
const SHARES_NATIVE_MODAL = Platform.OS === 'ios';

/** Shows `children` over the app, except while their screen is covered by another screen. */
export function ModalLayer(props: ModalLayerProps) {
  return useIsFocused() ? <OpenModal {...props} /> : null;
}

function OpenModal({ label, onRequestClose, children }: ModalLayerProps) {
  const id = useId();
  const stackIndex = useModalStack(({ modals }) => modals.findIndex((modal) => modal.id === id));
  const isTopModal = useModalStack(({ modals }) => modals.at(-1)?.id === id);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => removeModal(id);
  }, [id]);
  useLayoutEffect(() => setModalContent(id, children), [id, children]);

  // Waiting for its own entry puts a modal beneath those that its children open.
  if (stackIndex === -1 || (SHARES_NATIVE_MODAL && stackIndex > 0)) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
      {SHARES_NATIVE_MODAL && <UpperModals />}
      {(SHARES_NATIVE_MODAL || isTopModal) && <ToastHost isInModal />}
    </Modal>
  );
}

function UpperModals() {
  const modals = useModalStack((stack) => stack.modals);
  return modals.slice(1).map(({ id, content }) => (
    <View key={id} aria-modal={id === modals.at(-1)?.id} style={StyleSheet.absoluteFill}>
      {content}
    </View>
  ));
}
