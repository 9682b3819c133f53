import { useAppNavigation } from '@/shared/navigation/routes';
import { Button } from '@/shared/ui/Button';

export function ManualEntryButton({ variant }: { variant: 'primary' | 'secondary' | 'text' }) {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Enter manually"
      variant={variant}
      onPress={() => navigation.setParams({ tab: 'manual' })}
    />
  );
}
