import { useAppNavigation } from '@/shared/navigation/routes';
import { HeaderButton } from '@/shared/ui/HeaderButton';

/** Opens Ask while AI is locked too, because earlier answers stay readable. */
export function AskButton() {
  const navigation = useAppNavigation();
  return (
    <HeaderButton label="Ask" icon="creation-outline" onPress={() => navigation.navigate('Ask')} />
  );
}
