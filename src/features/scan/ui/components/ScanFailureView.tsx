import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { FailureCode } from '@/shared/api/aiRequests';
import { Button } from '@/shared/ui/Button';
import { ScrollBody } from '@/shared/ui/Screen';
import { StateView } from '@/shared/ui/StateView';

import { ManualEntryButton } from './ManualEntryButton';
import { updateScanInput } from '../../application/scanInputStore';
import type { Scan } from '../../application/useScan';
import { describeScanFailure } from '../scanFailures';

export function ScanFailureView({ scan, code }: { scan: Scan; code: FailureCode }) {
  const { icon, title, message, isCausedByInput } = describeScanFailure(scan.kind, code);
  const isDescription = scan.kind === 'describe';
  const editLabel = isDescription ? 'Edit description' : 'Back to photo';

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  const retakePhoto = () => {
    updateScanInput(scan.kind, { photoUri: null });
    scan.resetScan();
  };

  return (
    <ScrollBody>
      <StateView
        icon={icon}
        accent="yellow"
        title={title}
        message={code === 'unreachable' ? message : `${message} This didn’t use a scan.`}
      >
        {isCausedByInput ? (
          <>
            {isDescription ? (
              <Button label={editLabel} onPress={scan.resetScan} />
            ) : (
              <Button label="Retake photo" icon="camera-outline" onPress={retakePhoto} />
            )}
            <ManualEntryButton variant="secondary" />
            <Button label="Retry" variant="text" onPress={scan.startScan} />
          </>
        ) : (
          <>
            <Button label="Retry" onPress={scan.startScan} />
            <ManualEntryButton variant="secondary" />
            <Button label={editLabel} variant="text" onPress={scan.resetScan} />
          </>
        )}
      </StateView>
    </ScrollBody>
  );
}
