import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface HeaderButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** A labelled action for a Header. */
export function HeaderButton({ label, icon, onPress }: HeaderButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-headerOverlay px-3.5 active:opacity-60"
    >
      <Icon name={icon} size={18} color="onHeader" />
      <Text variant="label" color="onHeader" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Pressable>
  );
}
