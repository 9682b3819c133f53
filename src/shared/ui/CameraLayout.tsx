import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** A dark screen body that extends behind the header's rounded corners. The header needs a z-index. */
export function CameraBody({ children }: { children: ReactNode }) {
  return <View className="-mt-8 flex-1 bg-cameraBackground pt-8">{children}</View>;
}

export function CameraHint({ children }: { children: string }) {
  return (
    <View className="rounded-full bg-cameraBackground px-4 py-2">
      <Text role="status" color="onCamera" maxFontSizeMultiplier={1.4} className="text-center">
        {children}
      </Text>
    </View>
  );
}
