import { requestConfirmation } from '@/shared/ui/ConfirmDialog';
import { IconButton } from '@/shared/ui/IconButton';

import { useClearConversation } from '../../application/useConversation';

export function ClearButton() {
  const clearConversation = useClearConversation();
  const confirmClear = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Clear this conversation?',
      message: 'Every question and answer will be deleted from your phone.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) clearConversation();
  };
  return (
    <IconButton
      icon="trash-can-outline"
      label="Clear conversation"
      tone="header"
      onPress={confirmClear}
    />
  );
}
