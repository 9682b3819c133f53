import { View } from 'react-native';

import { CameraFrame } from '@/shared/ui/CameraLayout';
import { Icon } from '@/shared/ui/Icon';

/** Fills the available space and centres a barcode-shaped frame in it. */
export function Viewfinder() {
  return (
    <View className="flex-1 items-center justify-center overflow-hidden">
      <CameraFrame className="h-[70%] max-h-40 w-[74%] rounded-hero">
        <View className="max-h-full justify-center overflow-hidden opacity-30">
          <Icon name="barcode" size={96} color="onCamera" />
        </View>
      </CameraFrame>
    </View>
  );
}
