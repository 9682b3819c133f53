import { useUsage } from '@/features/subscription/application/useAccess';
import { formatRemainingUsage } from '@/features/subscription/ui/accessText';
import { Text } from '@/shared/ui/Text';

export function ScanFootnote() {
  const usage = useUsage('scans');
  return (
    <Text variant="caption" color="textMuted" className="text-center">
      {`Estimates can be wrong · ${formatRemainingUsage('scans', usage)}`}
    </Text>
  );
}
