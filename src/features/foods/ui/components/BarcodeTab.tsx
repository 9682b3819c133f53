import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/shared/ui/Button';
import { CameraGate } from '@/shared/ui/CameraGate';
import { Footer, useContentBottomPadding } from '@/shared/ui/Screen';

import { BarcodeEntrySheet } from './BarcodeEntrySheet';
import { BarcodeScanner } from './BarcodeScanner';
import { LookupFailurePanel } from './LookupFailurePanel';
import { useBarcodeLookup } from '../../application/useBarcodeLookup';
import type { FoodTabProps } from '../foodTabProps';

/** Extends the dark camera area behind the header's rounded corners. */
const BEHIND_HEADER = { flex: 1, marginTop: -32, zIndex: -1 };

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
      <View style={BEHIND_HEADER}>
        <LookupFailurePanel
          failure={failure}
          onRetry={() => restartLookup(failure.barcode)}
          onEnterManually={() => onEnterManually(failure.barcode)}
          onScanLabel={onScanLabel && (() => onScanLabel(failure.barcode))}
          onScanAgain={resetLookup}
        />
      </View>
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
        <View style={BEHIND_HEADER}>
          <BarcodeScanner
            hint={isPending ? 'Looking it up…' : idleHint}
            paddingBottom={paddingBottom}
            onScan={isTyping ? undefined : handleScan}
            onTypeCode={() => setIsTyping(true)}
          />
        </View>
      </CameraGate>
      {footer ? <Footer>{footer}</Footer> : null}
      {isTyping && (
        <BarcodeEntrySheet onSubmit={restartLookup} onClose={() => setIsTyping(false)} />
      )}
    </>
  );
}
