import { useState, type ReactNode } from 'react';

import { addDraftItems } from '@/features/meals/application/mealDraftStore';
import { useOpenReview } from '@/features/meals/application/useMealFlow';
import { useAppNavigation } from '@/shared/navigation/routes';
import { useIsOnline } from '@/shared/services/useIsOnline';
import { Button } from '@/shared/ui/Button';
import { ListCard } from '@/shared/ui/Card';
import { ScrollBody } from '@/shared/ui/Screen';
import { SkeletonRows } from '@/shared/ui/SkeletonRows';
import { StateView } from '@/shared/ui/StateView';
import { TextField } from '@/shared/ui/TextField';

import { FoodRow } from './FoodRow';
import {
  MAX_QUERY_LENGTH,
  MIN_QUERY_LENGTH,
  useCatalogSearch,
} from '../../application/useCatalogSearch';
import { toServingItem } from '../../domain/catalogFood';

function CatalogResults({ text }: { text: string }) {
  const navigation = useAppNavigation();
  const openReview = useOpenReview();
  const isOnline = useIsOnline();
  const search = useCatalogSearch(text);
  const manualButton = (
    <Button
      label="Enter manually"
      variant="secondary"
      onPress={() => navigation.setParams({ tab: 'manual' })}
    />
  );

  if (!isOnline) {
    return (
      <StateView
        icon="wifi-off"
        accent="blue"
        title="Search needs a connection"
        message="You can still enter a food by hand."
      >
        {manualButton}
      </StateView>
    );
  }
  if (text.trim().length < MIN_QUERY_LENGTH) {
    return (
      <StateView icon="magnify" title="What did you have?" message="Type a food or a brand." />
    );
  }
  if (search.isError) {
    return (
      <StateView
        icon="cloud-alert-outline"
        accent="yellow"
        title="Search isn’t answering"
        message="Try again in a moment."
      >
        <Button label="Retry" onPress={search.refetch} />
        {manualButton}
      </StateView>
    );
  }
  if (!search.data) return <SkeletonRows />;
  if (search.data.length === 0) {
    return (
      <StateView
        icon="magnify"
        title="No foods found"
        message="Try fewer words, or enter it by hand."
      >
        {manualButton}
      </StateView>
    );
  }
  return (
    <ListCard>
      {search.data.map(toServingItem).map((item) => (
        <FoodRow
          key={item.externalId}
          item={item}
          onAdd={() => addDraftItems([item], 'search')}
          onPress={() => {
            addDraftItems([item], 'search');
            openReview();
          }}
        />
      ))}
    </ListCard>
  );
}

export function SearchTab({ footer }: { footer: ReactNode }) {
  const [text, setText] = useState('');
  return (
    <ScrollBody footer={footer}>
      <TextField
        label="Search foods"
        isLabelHidden
        placeholder="Search foods"
        appearance="raised"
        icon="magnify"
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
      />
      <CatalogResults text={text} />
    </ScrollBody>
  );
}
