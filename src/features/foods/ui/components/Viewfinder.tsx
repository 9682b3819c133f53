import { View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';

/** Fills the available space and centres a barcode-shaped frame in it. */
export function Viewfinder() {
  return (
    <View className="flex-1 items-center justify-center overflow-hidden">
      <View className="h-[70%] max-h-40 w-[74%] items-center justify-center overflow-hidden rounded-hero border-[3px] border-onCamera">
        <View className="opacity-30">
          <Icon name="barcode" size={96} color="onCamera" />
        </View>
      </View>
    </View>
  );
}
