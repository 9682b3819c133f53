import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { useTheme } from '../styles/theme';

/** A dark screen body that extends behind the header's rounded corners. The header needs a z-index. */
export function CameraBody({ children }: { children: ReactNode }) {
  return <View className="-mt-8 flex-1 bg-cameraBackground pt-8">{children}</View>;
}

/** The dark outline keeps the white frame visible against white packaging. */
export function CameraFrame({ className, children }: { className: string; children?: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View
      className={`items-center justify-center border-[3px] border-onCamera ${className}`}
      style={{ outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.scrim }}
    >
      {children}
    </View>
  );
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
