import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';
import type { Accent } from '../styles/colors';
import { useTheme } from '../styles/theme';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  accent?: Accent;
  isDestructive?: boolean;
}

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 py-3';

function RowContent({ title, subtitle, icon, accent = 'primary', isDestructive }: RowContentProps) {
  return (
    <>
      {icon && <IconTile name={icon} accent={accent} />}
      <View className="flex-1">
        <Text variant="label" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

export function ListRow({ trailing, onPress, ...content }: ListRowProps) {
  if (!onPress) {
    return (
      <View className={ROW_CLASS_NAME}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:opacity-60`}
    >
      <RowContent {...content} />
      {trailing}
      <Icon name="chevron-right" color="textMuted" />
    </Pressable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...content }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <View className={ROW_CLASS_NAME}>
      <RowContent {...content} />
      <Switch
        aria-label={content.title}
        value={value}
        onValueChange={onChange}
        hitSlop={12}
        trackColor={{ false: colors.switchTrack, true: colors.primaryStrong }}
        ios_backgroundColor={colors.switchTrack}
        thumbColor={colors.switchThumb}
      />
    </View>
  );
}
