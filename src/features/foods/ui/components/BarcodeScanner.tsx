import type { BarcodeSettings } from 'expo-camera';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { CameraBody, CameraHint } from '@/shared/ui/CameraLayout';
import { CameraPreview } from '@/shared/ui/CameraPreview';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

import { Viewfinder } from './Viewfinder';
import { parseScannedBarcode } from '../../domain/barcode';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

interface CameraButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

function CameraButton({ label, icon, onPress }: CameraButtonProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2 rounded-full bg-surface px-4 active:opacity-70"
    >
      <Icon name={icon} size={20} color="text" />
      <Text weight="medium" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Pressable>
  );
}

interface BarcodeScannerProps {
  hint: string;
  paddingBottom: number;
  /** Receives the 14-digit key, once for every camera frame that shows the code. Omit to pause. */
  onScan?: (barcode: string) => void;
  onTypeCode: () => void;
}

export function BarcodeScanner({ hint, paddingBottom, onScan, onTypeCode }: BarcodeScannerProps) {
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <CameraBody>
      <CameraPreview
        enableTorch={isTorchOn}
        barcodeScannerSettings={SCANNER_SETTINGS}
        onBarcodeScanned={
          onScan &&
          ((result) => {
            const barcode = parseScannedBarcode(result);
            if (barcode) onScan(barcode);
          })
        }
      />
      {/* Separates the controls from white packaging. */}
      <View className="absolute inset-0 bg-scrim opacity-60" />
      <Viewfinder />
      <View className="items-center gap-4 px-4" style={{ paddingBottom }}>
        <CameraHint>{hint}</CameraHint>
        <View className="flex-row flex-wrap justify-center gap-2.5">
          <CameraButton label="Type a code" icon="keyboard-outline" onPress={onTypeCode} />
          <CameraButton
            label={isTorchOn ? 'Torch off' : 'Torch on'}
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
    </CameraBody>
  );
}
