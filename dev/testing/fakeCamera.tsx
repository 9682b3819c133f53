import { createPermissionHook, PermissionStatus, type PermissionResponse } from 'expo';
import type { CameraViewProps } from 'expo-camera';
import { Component } from 'react';
import { View } from 'react-native';

// Replaces expo-camera with `jest.mock('expo-camera', () => jest.requireActual(<this file>))`.

let currentStatus = PermissionStatus.GRANTED;
let promptAnswer = PermissionStatus.GRANTED;

/** `answer` is the user's choice in the system prompt, which only `undetermined` shows. */
export function setCameraPermission(status: PermissionStatus, answer = status): void {
  currentStatus = status;
  promptAnswer = answer;
}

async function readPermission(): Promise<PermissionResponse> {
  return {
    status: currentStatus,
    granted: currentStatus === PermissionStatus.GRANTED,
    canAskAgain: currentStatus !== PermissionStatus.DENIED,
    expires: 'never',
  };
}

export const useCameraPermissions = createPermissionHook({
  getMethod: readPermission,
  requestMethod() {
    if (currentStatus === PermissionStatus.UNDETERMINED) currentStatus = promptAnswer;
    return readPermission();
  },
});

/** A test sends an event with `fireEvent(screen.getByTestId('camera'), 'barcodeScanned', result)`. */
export class CameraView extends Component<CameraViewProps> {
  override componentDidMount() {
    this.props.onCameraReady?.();
  }

  async takePictureAsync() {
    return { uri: 'file:///cache/camera.jpg', width: 1200, height: 1600, format: 'jpg' };
  }

  override render() {
    return <View {...this.props} testID="camera" />;
  }
}
