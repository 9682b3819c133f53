import type { ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';

import { ThemeRoot } from '../styles/theme';

interface FrameProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

function Scrim({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label="Dismiss"
      onPress={() => onPress()}
      className="absolute inset-0 bg-scrim"
    />
  );
}

/** A modal with a scrim. The scrim and Android's back button call `onClose`. */
export function ModalFrame({ label, onClose, children }: FrameProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <ThemeRoot>
        <Scrim onPress={onClose} />
        {children}
      </ThemeRoot>
    </Modal>
  );
}

/** Looks like a ModalFrame, but covers its parent view and presents no view controller. */
export function OverlayFrame({ label, onClose, children }: FrameProps) {
  return (
    <View
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onClose}
      className="absolute inset-0"
    >
      <Scrim onPress={onClose} />
      {children}
    </View>
  );
}
