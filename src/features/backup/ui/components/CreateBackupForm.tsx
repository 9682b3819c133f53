import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { Card, ListCard } from '@/shared/ui/Card';
import { SwitchRow } from '@/shared/ui/ListRow';
import { Notice } from '@/shared/ui/Notice';
import { Text } from '@/shared/ui/Text';
import { formatCount } from '@/shared/utils/formatNumber';

import { PassphraseField } from './PassphraseField';
import { useRecordCounts } from '../../application/useRecordCounts';
import { MIN_PASSPHRASE_LENGTH, type createBackupFormSchema } from '../../domain/backupForms';
import { SIZE_LIMIT_TEXT } from '../backupMessages';

interface CreateBackupFormProps {
  form: UseFormReturn<z.infer<typeof createBackupFormSchema>>;
  includePhotos: boolean;
  onIncludePhotosChange: (includePhotos: boolean) => void;
  onSubmit: () => void;
}

export function CreateBackupForm({
  form,
  includePhotos,
  onIncludePhotosChange,
  onSubmit,
}: CreateBackupFormProps) {
  const photoCount = useRecordCounts().data?.photos;
  const limitText = `A backup can be up to ${SIZE_LIMIT_TEXT}.`;
  return (
    <>
      <Card className="gap-3 p-4">
        <Text color="textSecondary">
          Choose a passphrase of at least {MIN_PASSPHRASE_LENGTH} characters. A few unrelated words
          work well.
        </Text>
        <PassphraseField
          control={form.control}
          name="passphrase"
          label="Passphrase"
          autoComplete="new-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('repeatedPassphrase')}
        />
        <PassphraseField
          control={form.control}
          name="repeatedPassphrase"
          label="Repeat passphrase"
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={onSubmit}
        />
        <Notice accent="yellow" icon="key-outline">
          A forgotten passphrase cannot be recovered, and the backup won’t open without it. Keep it
          somewhere safe.
        </Notice>
      </Card>
      <ListCard>
        <SwitchRow
          icon="image-outline"
          accent="orange"
          title="Include photos"
          subtitle={photoCount ? `${formatCount(photoCount, 'photo')}. ${limitText}` : limitText}
          value={includePhotos}
          onChange={onIncludePhotosChange}
        />
      </ListCard>
    </>
  );
}
