import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalFrame } from './ModalFrame';
import { OverlayHost } from './OverlayHost';
import { Text } from './Text';
import { hideToast } from './Toast';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, subtitle, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  // The previous action's toast would cover the sheet's controls.
  useEffect(() => hideToast(), []);
  return (
    <ModalFrame label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ marginTop: 'auto', maxHeight: '92%' }}
      >
        <View className="shrink overflow-hidden rounded-t-sheet bg-surface">
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ gap: 12, padding: 20, paddingBottom: insets.bottom + 12 }}
          >
            <View className="pt-1">
              <Text role="heading" variant="title">
                {title}
              </Text>
              {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <OverlayHost />
    </ModalFrame>
  );
}
