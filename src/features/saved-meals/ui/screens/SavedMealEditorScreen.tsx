import { useState } from 'react';

import {
  savedMealDraftEditor,
  useSavedMealDraftStore,
} from '@/features/meals/application/savedMealDraftStore';
import { useRemoveUnreferencedPhotos } from '@/features/meals/application/usePhotoCleanup';
import { useUnsavedDraftPrompt } from '@/features/meals/application/useUnsavedDraftPrompt';
import { getNutrients } from '@/features/meals/domain/draftItem';
import { getUserProducts } from '@/features/meals/domain/itemDraft';
import { sumNutrients } from '@/features/meals/domain/nutrients';
import { SERVINGS_RULE } from '@/features/meals/domain/servingGroup';
import { DraftItemList } from '@/features/meals/ui/components/DraftItemList';
import { DraftSourceCredit } from '@/features/meals/ui/components/SourceCredit';
import { TotalsBar } from '@/features/meals/ui/components/TotalsBar';
import { useAppNavigation, type ScreenProps } from '@/shared/navigation/routes';
import { Button } from '@/shared/ui/Button';
import { SectionTitle } from '@/shared/ui/Card';
import { Header } from '@/shared/ui/Header';
import { Screen, ScrollBody } from '@/shared/ui/Screen';
import { showToast } from '@/shared/ui/Toast';
import { formatNumber } from '@/shared/utils/formatNumber';
import { triggerHaptic } from '@/shared/utils/haptics';
import { parseNumberField } from '@/shared/utils/numberField';

import { useUpsertSavedMeal } from '../../application/useSavedMeals';
import { parseSavedMealDraft } from '../../domain/savedMeal';
import { SavedMealFields } from '../components/SavedMealFields';

function SavedMealSaveBar({ onInvalid }: { onInvalid: () => void }) {
  const navigation = useAppNavigation();
  const draft = useSavedMealDraftStore((state) => state.draft);
  const upsertSavedMeal = useUpsertSavedMeal();
  const removeUnreferencedPhotos = useRemoveUnreferencedPhotos();
  const { kcal } = sumNutrients(draft.items.map(getNutrients));
  const servingCount = parseNumberField(draft.servingsText, SERVINGS_RULE).value ?? 1;

  const finishEditing = () => {
    savedMealDraftEditor.closeDraft();
    navigation.goBack();
    removeUnreferencedPhotos();
    triggerHaptic();
    showToast('Meal saved');
  };
  const saveDraft = () => {
    const savedMeal = parseSavedMealDraft(draft);
    if (!savedMeal) return onInvalid();
    upsertSavedMeal.mutate(
      { savedMeal, products: getUserProducts(draft) },
      { onSuccess: finishEditing },
    );
  };

  return (
    <TotalsBar title={`${formatNumber(kcal / servingCount)} kcal`} detail="a serving">
      <Button
        label="Save meal"
        isDisabled={draft.items.length === 0}
        isLoading={upsertSavedMeal.isPending}
        onPress={saveDraft}
      />
    </TotalsBar>
  );
}

export function SavedMealEditorScreen({ navigation }: ScreenProps<'SavedMealEditor'>) {
  const isExisting = useSavedMealDraftStore(({ draft }) => draft.isExisting);
  const isEmpty = useSavedMealDraftStore(({ draft }) => draft.items.length === 0);
  const [isSubmitted, setIsSubmitted] = useState(false);
  useUnsavedDraftPrompt(savedMealDraftEditor);

  const showErrors = () => {
    setIsSubmitted(true);
    showToast('Check the marked fields, then save.');
  };

  return (
    <Screen>
      <Header
        hasBackButton
        title={isExisting ? 'Edit saved meal' : 'New saved meal'}
        subtitle={isExisting ? 'Past days stay as they are' : 'A recipe or a regular meal'}
      />
      <ScrollBody footer={<SavedMealSaveBar onInvalid={showErrors} />}>
        <SavedMealFields isSubmitted={isSubmitted} />
        <SectionTitle>Foods in the whole recipe</SectionTitle>
        <DraftItemList editor={savedMealDraftEditor} />
        <Button
          label={isEmpty ? 'Add a food' : 'Add another food'}
          variant={isEmpty ? 'secondary' : 'text'}
          icon="plus"
          onPress={() => navigation.navigate('AddSavedMealFood')}
        />
        <DraftSourceCredit editor={savedMealDraftEditor} />
      </ScrollBody>
    </Screen>
  );
}
