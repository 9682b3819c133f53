import { useMealDraftStore } from '@/features/meals/application/mealDraftStore';
import { Notice } from '@/shared/ui/Notice';

export function DraftNotices() {
  const hasEstimate = useMealDraftStore(({ draft }) => draft.items.some((item) => item.isEstimate));
  const unmatchedTexts = useMealDraftStore(({ draft }) => draft.unmatchedTexts);
  return (
    <>
      {hasEstimate && (
        <Notice accent="yellow" icon="creation-outline">
          Estimate — check values
        </Notice>
      )}
      {unmatchedTexts.length > 0 && (
        <Notice accent="blue" icon="help-circle-outline">
          {`Not recognised, so not counted: ${unmatchedTexts.map((text) => `“${text}”`).join(', ')}`}
        </Notice>
      )}
    </>
  );
}
