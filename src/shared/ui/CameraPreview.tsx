import { useIsFocused } from '@react-navigation/native';
import { CameraView, type CameraViewProps } from 'expo-camera';
import { useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useIsForeground } from '../utils/useIsForeground';

interface CameraPreviewProps extends Omit<CameraViewProps, 'style' | 'children' | 'onMountError'> {
  ref?: Ref<CameraView>;
}

/** Fills a CameraBody. The camera runs only while the screen is focused and the app is visible. */
export function CameraPreview(props: CameraPreviewProps) {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return (
    <View className="absolute inset-0">
      {isFocused && isForeground && <RunningCamera {...props} />}
    </View>
  );
}

function RunningCamera(props: CameraPreviewProps) {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <Text role="alert" color="onCamera" className="m-auto px-12 text-center">
        The camera couldn’t start. Another app may be using it.
      </Text>
    );
  }
  return (
    <CameraView
      facing="back"
      {...props}
      style={StyleSheet.absoluteFill}
      onMountError={() => setHasFailed(true)}
    />
  );
}
