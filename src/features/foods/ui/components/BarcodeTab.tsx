import { useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/shared/ui/Button';
import { CameraGate } from '@/shared/ui/CameraGate';
import { Footer, useContentBottomPadding } from '@/shared/ui/Screen';

import { BarcodeEntrySheet } from './BarcodeEntrySheet';
import { BarcodeScanner } from './BarcodeScanner';
import { LookupFailurePanel } from './LookupFailurePanel';
import { useBarcodeLookup } from '../../application/useBarcodeLookup';
import type { FoodTabProps } from '../foodTabProps';

interface BarcodeTabProps extends FoodTabProps {
  onScanLabel?: (barcode: string) => void;
}

export function BarcodeTab({
  editor,
  footer,
  onDone,
  onEnterManually,
  onScanLabel,
}: BarcodeTabProps) {
  const [isTyping, setIsTyping] = useState(false);
  const [lastBarcode, setLastBarcode] = useState<string>();
  const addedName = useStore(
    editor.store,
    ({ draft }) => draft.items.find((item) => item.barcode === lastBarcode)?.name,
  );
  const paddingBottom = useContentBottomPadding(Boolean(footer));
  const { startLookup, resetLookup, isPending, failure } = useBarcodeLookup((item) => {
    editor.addItems([item], 'barcode');
    onDone();
  });

  // On return from Review the product is often still in front of the camera.
  const isInDraft = (barcode: string) =>
    editor.store.getState().draft.items.some((item) => item.barcode === barcode);
  const handleScan = (barcode: string) => {
    setLastBarcode(barcode);
    if (!isInDraft(barcode)) startLookup(barcode);
  };
  const restartLookup = (barcode: string) => {
    resetLookup();
    if (isInDraft(barcode)) onDone();
    else startLookup(barcode);
  };

  if (failure) {
    return (
      <LookupFailurePanel
        failure={failure}
        onRetry={() => restartLookup(failure.barcode)}
        onEnterManually={() => onEnterManually(failure.barcode)}
        onScanLabel={onScanLabel && (() => onScanLabel(failure.barcode))}
        onScanAgain={resetLookup}
      />
    );
  }

  const idleHint = addedName ? `Added ${addedName}` : 'Point the camera at a barcode';
  return (
    <>
      <CameraGate
        reason="Platenote needs the camera to read barcodes. No picture is stored or sent."
        alternatives={
          <Button
            label="Type a code"
            variant="text"
            isLoading={isPending}
            onPress={() => setIsTyping(true)}
          />
        }
      >
        <BarcodeScanner
          hint={isPending ? 'Looking it up…' : idleHint}
          paddingBottom={paddingBottom}
          onScan={isTyping ? undefined : handleScan}
          onTypeCode={() => setIsTyping(true)}
        />
      </CameraGate>
      {footer ? <Footer>{footer}</Footer> : null}
      {isTyping && (
        <BarcodeEntrySheet onSubmit={restartLookup} onClose={() => setIsTyping(false)} />
      )}
    </>
  );
}
