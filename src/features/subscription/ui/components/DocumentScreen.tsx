import { View } from 'react-native';

import type { Accent } from '@/shared/styles/colors';
import { Card } from '@/shared/ui/Card';
import { Header } from '@/shared/ui/Header';
import { IconTile, type IconName } from '@/shared/ui/Icon';
import { Screen, ScrollBody } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';

export interface DocumentSection {
  icon: IconName;
  accent: Accent;
  title: string;
  paragraphs: string[];
}

interface DocumentScreenProps {
  title: string;
  subtitle: string;
  sections: DocumentSection[];
}

export function DocumentScreen({ title, subtitle, sections }: DocumentScreenProps) {
  return (
    <Screen>
      <Header title={title} subtitle={subtitle} hasBackButton />
      <ScrollBody>
        {sections.map((section) => (
          <Card key={section.title} className="gap-2.5 p-4">
            <View className="flex-row items-center gap-3">
              <IconTile name={section.icon} accent={section.accent} />
              <Text role="heading" variant="heading" className="flex-1">
                {section.title}
              </Text>
            </View>
            {section.paragraphs.map((paragraph) => (
              <Text key={paragraph} color="textSecondary">
                {paragraph}
              </Text>
            ))}
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
