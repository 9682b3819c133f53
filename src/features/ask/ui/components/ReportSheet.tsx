import { useState } from 'react';

import { confirmDiscard } from '@/shared/navigation/useDiscardGuard';
import { useIsOnline } from '@/shared/services/useIsOnline';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';
import { FieldError, TextField } from '@/shared/ui/TextField';
import { showToast } from '@/shared/ui/Toast';
import { getLengthError } from '@/shared/utils/textLength';

import { useReportAnswer } from '../../application/useReportAnswer';
import { MAX_REPORT_COMMENT_LENGTH } from '../../domain/conversation';

export function ReportSheet({ answerText, onClose }: { answerText: string; onClose: () => void }) {
  const [comment, setComment] = useState('');
  const { mutate, isPending, isError } = useReportAnswer();
  const isOnline = useIsOnline();
  const lengthError = getLengthError(comment, MAX_REPORT_COMMENT_LENGTH);

  const submitReport = () =>
    mutate(
      { text: answerText, comment: comment.trim() || undefined },
      {
        onSuccess() {
          onClose();
          showToast('Report sent. Thank you.');
        },
      },
    );

  const confirmClose = async () => {
    if (comment.trim() === '' || (await confirmDiscard())) onClose();
  };

  return (
    <Sheet
      title="Report this answer"
      subtitle="We receive this answer and your comment, but not your question or your journal."
      onClose={confirmClose}
    >
      <TextField
        label="What was wrong? (optional)"
        multiline
        minHeight={88}
        maxHeight={140}
        value={comment}
        onChangeText={setComment}
        error={lengthError}
      />
      {isError && (
        <FieldError>
          {isOnline
            ? 'The report wasn’t sent. Please try again.'
            : 'Needs internet. The report wasn’t sent.'}
        </FieldError>
      )}
      <Button
        label="Send report"
        isLoading={isPending}
        isDisabled={lengthError !== undefined}
        onPress={submitReport}
      />
      <Button label="Cancel" variant="text" onPress={confirmClose} />
    </Sheet>
  );
}
