import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

/** Shows the whole photo, in the height that the rest of the screen leaves. */
export function PhotoPreview({ uri }: { uri: string }) {
  return (
    <View className="min-h-40 grow overflow-hidden rounded-hero bg-border">
      <Image
        accessible
        accessibilityLabel="Your photo"
        source={{ uri }}
        contentFit="contain"
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
