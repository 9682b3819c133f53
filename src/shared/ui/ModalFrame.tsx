import type { ReactNode } from 'react';
import { Modal, Pressable } from 'react-native';

import { ThemeRoot } from '../styles/theme';

interface ModalFrameProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal with a scrim. The scrim and Android's back button call `onClose`. */
export function ModalFrame({ label, onClose, children }: ModalFrameProps) {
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
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={() => onClose()}
          className="absolute inset-0 bg-scrim"
        />
        {children}
      </ThemeRoot>
    </Modal>
  );
}
