import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_NAME_LENGTH } from '@/features/meals/domain/foodItem';
import { Button } from '@/shared/ui/Button';
import { ScrollBody } from '@/shared/ui/Screen';
import { TextField } from '@/shared/ui/TextField';
import { getLengthError } from '@/shared/utils/textLength';

import { PhotoCapture } from './PhotoCapture';
import { PhotoPreview } from './PhotoPreview';
import { ScanFootnote } from './ScanFootnote';
import { updateScanInput, useScanInput } from '../../application/scanInputStore';
import { MAX_SCAN_TEXT_LENGTH, type PhotoScanKind } from '../../domain/scanInput';

const FORMS = {
  meal: {
    fieldLabel: 'Note (optional)',
    placeholder: 'Fried in butter, ate half…',
    maxLength: MAX_SCAN_TEXT_LENGTH,
    submitLabel: 'Estimate',
  },
  label: {
    fieldLabel: 'Product name (optional)',
    placeholder: 'Packaged food',
    maxLength: MAX_NAME_LENGTH,
    submitLabel: 'Read label',
  },
};

interface PhotoScanFormProps {
  kind: PhotoScanKind;
  notice?: ReactNode;
  onSubmit: () => void;
}

/** The camera until there is a photo, then its preview. Nothing is sent before `onSubmit`. */
export function PhotoScanForm({ kind, notice, onSubmit }: PhotoScanFormProps) {
  const { photoUri, text } = useScanInput(kind);
  if (!photoUri) return <PhotoCapture kind={kind} />;

  const { fieldLabel, placeholder, maxLength, submitLabel } = FORMS[kind];
  const error = getLengthError(text, maxLength);
  return (
    <ScrollBody
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Retake"
            variant="secondary"
            onPress={() => updateScanInput(kind, { photoUri: null })}
            className="grow"
          />
          <Button
            label={submitLabel}
            icon="creation-outline"
            isDisabled={error !== undefined}
            onPress={onSubmit}
            className="grow-[3]"
          />
        </View>
      }
    >
      <PhotoPreview uri={photoUri} />
      <TextField
        label={fieldLabel}
        placeholder={placeholder}
        appearance="raised"
        returnKeyType="done"
        value={text}
        onChangeText={(newText) => updateScanInput(kind, { text: newText })}
        error={error}
      />
      {notice}
      <ScanFootnote />
    </ScrollBody>
  );
}
