import { Keyboard, Platform, ScrollView, View } from 'react-native';
import { create } from 'zustand';

import { Button } from './Button';
import { ModalFrame, OverlayFrame } from './ModalFrame';
import { Text } from './Text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

/** iOS can leave a sheet on screen when a modal above it is dismissed at the same time. */
const DialogFrame = Platform.OS === 'ios' ? OverlayFrame : ModalFrame;

const useConfirmationStore = create<{ pending: PendingConfirmation | null }>(() => ({
  pending: null,
}));

export function closeConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(isConfirmed);
  useConfirmationStore.setState({ pending: null });
}

/** Opens a dialog and resolves to whether the user confirmed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  closeConfirmation(false);
  Keyboard.dismiss();
  return new Promise((resolve) =>
    useConfirmationStore.setState({ pending: { ...confirmation, resolve } }),
  );
}

export function ConfirmDialogHost() {
  const pending = useConfirmationStore((state) => state.pending);
  if (!pending) return null;
  return (
    <DialogFrame label={pending.title} onClose={() => closeConfirmation(false)}>
      <View className="mx-6 my-auto max-h-[80%] rounded-sheet bg-surface">
        <ScrollView contentContainerStyle={{ gap: 8, padding: 20, paddingBottom: 12 }}>
          <Text role="heading" variant="heading" className="pt-1 text-center">
            {pending.title}
          </Text>
          <Text color="textSecondary" className="pb-3 text-center">
            {pending.message}
          </Text>
          <Button
            label={pending.confirmLabel}
            variant={pending.isDestructive ? 'danger' : 'primary'}
            onPress={() => closeConfirmation(true)}
          />
          <Button
            label={pending.cancelLabel ?? 'Cancel'}
            variant="text"
            onPress={() => closeConfirmation(false)}
          />
        </ScrollView>
      </View>
    </DialogFrame>
  );
}
