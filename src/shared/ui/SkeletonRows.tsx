import { View } from 'react-native';

import { ListCard } from './Card';

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="h-16 justify-center gap-2">
            <View className="h-3.5 w-3/5 rounded-full bg-border" />
            <View className="h-2.5 w-2/5 rounded-full bg-surfaceInset" />
          </View>
        ))}
      </ListCard>
    </View>
  );
}
