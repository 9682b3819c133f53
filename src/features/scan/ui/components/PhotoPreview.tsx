import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Shows the whole photo, in the height that the rest of the screen leaves. */
export function PhotoPreview({ uri, children }: { uri: string; children?: ReactNode }) {
  return (
    <View className="min-h-40 grow overflow-hidden rounded-hero bg-cameraBackground">
      <Image
        accessible
        accessibilityLabel="Your photo"
        source={{ uri }}
        contentFit="contain"
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
