import { useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { ScrollBody } from './Screen';
import { StateView } from './StateView';
import { showToast } from './Toast';
import { useIsForeground } from '../utils/useIsForeground';

function openSystemSettings(): void {
  openSettings().catch(() => showToast('Open your phone’s settings and allow the camera there.'));
}

interface CameraGateProps {
  /** One sentence that tells the user what the camera is needed for. */
  reason: string;
  /** Buttons for continuing without the camera. */
  alternatives?: ReactNode;
  children: ReactNode;
}

/** A screen body that requests the camera permission, and renders `children` once it is granted. */
export function CameraGate({ reason, alternatives, children }: CameraGateProps) {
  const [permission, requestPermission, readPermission] = useCameraPermissions({ get: false });
  const isForeground = useIsForeground();
  const isUndetermined = permission?.status === 'undetermined';

  // The user can change the permission in the system settings while the app is in the background.
  useEffect(() => {
    if (isForeground) void readPermission();
  }, [isForeground, readPermission]);

  useEffect(() => {
    if (isUndetermined) void requestPermission();
  }, [isUndetermined, requestPermission]);

  if (!permission) return <View className="flex-1" />;
  if (permission.granted) return children;
  return (
    <ScrollBody>
      <StateView
        icon={isUndetermined ? 'camera-outline' : 'camera-off-outline'}
        accent="blue"
        title={isUndetermined ? 'Allow the camera' : 'Camera access is off'}
        message={reason}
      >
        {permission.canAskAgain && (
          <Button
            label={isUndetermined ? 'Continue' : 'Allow the camera'}
            onPress={requestPermission}
          />
        )}
        {!isUndetermined && (
          <Button
            label="Open settings"
            variant={permission.canAskAgain ? 'secondary' : 'primary'}
            icon="cog-outline"
            onPress={openSystemSettings}
          />
        )}
        {alternatives}
      </StateView>
    </ScrollBody>
  );
}
