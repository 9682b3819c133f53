import type { ReactNode } from 'react';

import { useAiGate } from '@/features/subscription/application/useAiGate';
import { AiLockedView } from '@/features/subscription/ui/components/AiLockedView';
import { useAppNavigation } from '@/shared/navigation/routes';
import { Button } from '@/shared/ui/Button';
import { ScrollBody } from '@/shared/ui/Screen';

import { EstimatingView } from './EstimatingView';
import { ManualEntryButton } from './ManualEntryButton';
import { ScanFailureView } from './ScanFailureView';
import type { Scan } from '../../application/useScan';

/** Renders the progress, locked or failure state of `scan`, and otherwise its input form. */
export function ScanFlow({ scan, children }: { scan: Scan; children: ReactNode }) {
  const navigation = useAppNavigation();
  const gate = useAiGate('scans');

  if (scan.isPending) return <EstimatingView input={scan.input} onCancel={scan.resetScan} />;
  if (gate.status !== 'open') {
    const hasUnlockButton = gate.status === 'noAccess' || gate.status === 'disabled';
    return (
      <ScrollBody>
        <AiLockedView gate={gate}>
          <ManualEntryButton variant={hasUnlockButton ? 'secondary' : 'primary'} />
          {!hasUnlockButton && (
            <Button
              label={gate.status === 'offline' ? 'Recent foods' : 'Search foods'}
              variant="text"
              onPress={() => navigation.setParams({ tab: 'search' })}
            />
          )}
        </AiLockedView>
      </ScrollBody>
    );
  }
  // The gate is open again, so a refusal for lack of Full Access no longer applies.
  if (scan.failureCode && scan.failureCode !== 'full_access_required')
    return <ScanFailureView scan={scan} code={scan.failureCode} />;
  return children;
}
