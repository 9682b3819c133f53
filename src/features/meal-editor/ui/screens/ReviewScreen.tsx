import { mealDraftEditor, useMealDraftStore } from '@/features/meals/application/mealDraftStore';
import { useAddAnotherFood, useDraftDiscardGuard } from '@/features/meals/application/useMealFlow';
import { DraftItemList } from '@/features/meals/ui/components/DraftItemList';
import { DraftSourceCredit } from '@/features/meals/ui/components/SourceCredit';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Header } from '@/shared/ui/Header';
import { Screen, ScrollBody } from '@/shared/ui/Screen';
import { StateView } from '@/shared/ui/StateView';

import { CopyMealButton } from '../components/CopyMealButton';
import { DeleteMealButton } from '../components/DeleteMealButton';
import { DraftNotices } from '../components/DraftNotices';
import { MealDetailsCard } from '../components/MealDetailsCard';
import { MealPhotoCard } from '../components/MealPhotoCard';
import { SaveBar } from '../components/SaveBar';
import { ServingGroupCards } from '../components/ServingGroupCards';

/** Review for a new meal, and the Meal Editor for a stored one. */
export function ReviewScreen() {
  const mealId = useMealDraftStore(({ draft }) => draft.id);
  const isExisting = useMealDraftStore(({ draft }) => draft.isExisting);
  const isEmpty = useMealDraftStore(({ draft }) => draft.items.length === 0);
  const addAnotherFood = useAddAnotherFood();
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
        <ServingGroupCards />
        <DraftItemList editor={mealDraftEditor} />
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
        <MealPhotoCard />
        <Button label="Add another food" variant="text" icon="plus" onPress={addAnotherFood} />
        {isExisting && !isEmpty && <CopyMealButton />}
        {isExisting && <DeleteMealButton mealId={mealId} />}
        <DraftSourceCredit editor={mealDraftEditor} />
      </ScrollBody>
    </Screen>
  );
}
