import type { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { useTheme } from '@/shared/styles/theme';
import { Button } from '@/shared/ui/Button';
import { CameraGate } from '@/shared/ui/CameraGate';
import { CameraBody, CameraFrame, CameraHint } from '@/shared/ui/CameraLayout';
import { CameraPreview } from '@/shared/ui/CameraPreview';
import { IconButton } from '@/shared/ui/IconButton';
import { useContentBottomPadding } from '@/shared/ui/Screen';

import { ManualEntryButton } from './ManualEntryButton';
import { useSelectPhoto } from '../../application/useSelectPhoto';
import type { PhotoScanKind } from '../../domain/scanInput';

const GUIDES = {
  meal: {
    reason: 'Platenote needs the camera to photograph your meal. You can choose a photo instead.',
    hint: 'Fit the whole plate in view',
    frameClassName: 'aspect-square max-h-72 rounded-full',
  },
  label: {
    reason: 'Platenote needs the camera to read the label. You can choose a photo instead.',
    hint: 'Fill the frame with the table',
    frameClassName: 'max-h-[420px] w-[76%] rounded-hero',
  },
};

interface ShutterButtonProps {
  isDisabled: boolean;
  isLoading: boolean;
  onPress: () => void;
}

function ShutterButton({ isDisabled, isLoading, onPress }: ShutterButtonProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label="Take photo"
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`h-[76px] w-[76px] rounded-full border-4 border-onCamera bg-scrim p-1 active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View className="flex-1 items-center justify-center rounded-full bg-primary">
        {isLoading && <ActivityIndicator aria-hidden color={colors.onPrimary} />}
      </View>
    </Pressable>
  );
}

export function PhotoCapture({ kind }: { kind: PhotoScanKind }) {
  const camera = useRef<CameraView>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { takePhoto, pickPhoto, isPending } = useSelectPhoto(kind);
  const paddingBottom = useContentBottomPadding();
  const { reason, hint, frameClassName } = GUIDES[kind];
  return (
    <CameraGate
      reason={reason}
      alternatives={
        <>
          <Button
            label="Choose a photo"
            variant="secondary"
            icon="image-outline"
            isLoading={isPending}
            onPress={pickPhoto}
          />
          <ManualEntryButton variant="text" />
        </>
      }
    >
      <CameraBody>
        <CameraPreview
          ref={camera}
          enableTorch={isTorchOn}
          onCameraReady={() => setIsCameraReady(true)}
        />
        <View className="flex-1 items-center justify-center py-4">
          <CameraFrame className={`flex-1 ${frameClassName}`} />
        </View>
        <View className="items-center gap-3 px-4" style={{ paddingBottom }}>
          <CameraHint>{hint}</CameraHint>
          <View className="flex-row items-center gap-12">
            <IconButton
              icon="image-outline"
              label="Choose a photo"
              tone="neutral"
              isDisabled={isPending}
              onPress={pickPhoto}
            />
            <ShutterButton
              isDisabled={!isCameraReady}
              isLoading={isPending}
              onPress={() => takePhoto(camera.current)}
            />
            <IconButton
              icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
              label={isTorchOn ? 'Torch off' : 'Torch on'}
              tone={isTorchOn ? 'primary' : 'neutral'}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
        </View>
      </CameraBody>
    </CameraGate>
  );
}
