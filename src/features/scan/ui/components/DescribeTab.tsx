import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { Card, SectionTitle } from '@/shared/ui/Card';
import { Chip } from '@/shared/ui/Chip';
import { ScrollBody } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';
import { getLengthError } from '@/shared/utils/textLength';

import { ScanFlow } from './ScanFlow';
import { ScanFootnote } from './ScanFootnote';
import { updateScanInput } from '../../application/scanInputStore';
import { useScan } from '../../application/useScan';
import { MAX_SCAN_TEXT_LENGTH } from '../../domain/scanInput';

const EXAMPLES = [
  'Two eggs and a slice of toast',
  '150 g chicken breast, a cup of rice',
  'A banana and a glass of milk',
];

const setText = (text: string) => updateScanInput('describe', { text });

export function DescribeTab() {
  const scan = useScan('describe');
  const [isMissingText, setIsMissingText] = useState(false);
  const { text } = scan.input;
  const isEmpty = text.trim() === '';
  const lengthError = getLengthError(text, MAX_SCAN_TEXT_LENGTH);

  const submitText = () => {
    setIsMissingText(isEmpty);
    if (!isEmpty && !lengthError) scan.startScan();
  };

  return (
    <ScanFlow scan={scan}>
      <ScrollBody footer={<Button label="Estimate" icon="creation-outline" onPress={submitText} />}>
        <Card className="gap-2 p-3.5">
          <TextField
            label="What did you eat?"
            placeholder="Foods and amounts, in your own words"
            multiline
            minHeight={104}
            maxHeight={176}
            value={text}
            onChangeText={setText}
            error={isMissingText && isEmpty ? 'Describe your meal first' : lengthError}
          />
          <Text variant="caption" color="textMuted" className="px-0.5">
            Amounts make the estimate better.
          </Text>
        </Card>
        {isEmpty && (
          <View className="items-start gap-1">
            <SectionTitle>For example</SectionTitle>
            <Card className="items-start self-stretch px-3 py-2">
              {EXAMPLES.map((example) => (
                <Chip key={example} label={example} onPress={() => setText(example)} />
              ))}
            </Card>
          </View>
        )}
        <View className="mt-auto">
          <ScanFootnote />
        </View>
      </ScrollBody>
    </ScanFlow>
  );
}
