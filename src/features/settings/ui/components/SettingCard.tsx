import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Accent } from '@/shared/styles/colors';
import { Card } from '@/shared/ui/Card';
import type { IconName } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';

interface SettingCardProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  accent: Accent;
  children: ReactNode;
}

export function SettingCard({ children, ...heading }: SettingCardProps) {
  return (
    <Card className="px-4 pb-3 pt-1">
      <ListRow {...heading} />
      <View className="gap-2">{children}</View>
    </Card>
  );
}
