import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Header } from '@/shared/ui/Header';
import { IconButton } from '@/shared/ui/IconButton';

interface AddFoodHeaderProps {
  subtitle: string;
  /** Precedes the close button. */
  action?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Raised above a CameraBody. A negative z-index on the body would not work on a phone: React Native
 * flattens the screen's view, and then draws the body behind the screen's background.
 */
export function AddFoodHeader({ subtitle, action, onClose, children }: AddFoodHeaderProps) {
  return (
    <View style={{ zIndex: 1 }}>
      <Header
        title="Add food"
        subtitle={subtitle}
        actions={
          <>
            {action}
            <IconButton icon="close" label="Close" tone="header" onPress={onClose} />
          </>
        }
      >
        {children}
      </Header>
    </View>
  );
}
