import { useMealDraftStore } from '@/features/meals/application/mealDraftStore';
import { useDraftDiscardGuard } from '@/features/meals/application/useMealFlow';
import type { ScreenProps } from '@/shared/navigation/routes';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Header } from '@/shared/ui/Header';
import { Screen, ScrollBody } from '@/shared/ui/Screen';
import { StateView } from '@/shared/ui/StateView';

import { DeleteMealButton } from '../components/DeleteMealButton';
import { DraftItemList } from '../components/DraftItemList';
import { DraftNotices } from '../components/DraftNotices';
import { MealDetailsCard } from '../components/MealDetailsCard';
import { SaveBar } from '../components/SaveBar';

/** Review for a new meal, and the Meal Editor for a stored one. */
export function ReviewScreen({ navigation }: ScreenProps<'Review'>) {
  const mealId = useMealDraftStore(({ draft }) => draft.id);
  const isExisting = useMealDraftStore(({ draft }) => draft.isExisting);
  const isEmpty = useMealDraftStore(({ draft }) => draft.items.length === 0);
  useDraftDiscardGuard();

  return (
    <Screen>
      <Header
        hasBackButton
        title={isExisting ? 'Edit meal' : 'Review'}
        subtitle="Nothing is saved until you confirm"
      />
      <ScrollBody footer={<SaveBar />}>
        <DraftNotices />
        <DraftItemList />
        {isEmpty && (
          <Card>
            <StateView
              icon="silverware-fork-knife"
              title="No foods yet"
              message="Add a food to save this meal."
            />
          </Card>
        )}
        <MealDetailsCard />
        <Button
          label="Add another food"
          variant="text"
          icon="plus"
          onPress={() => navigation.navigate('AddFood', undefined, { pop: true })}
        />
        {isExisting && <DeleteMealButton mealId={mealId} />}
      </ScrollBody>
    </Screen>
  );
}
