import { Sheet } from '@/shared/ui/Sheet';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { FullAccessControls } from './FullAccessControls';
import { SampleJournalControls } from './SampleJournalControls';

/** Opens from a handle on the right edge of the screen. */
export function DevPanel() {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Developer panel"
        onPress={() => setIsOpen(true)}
        className="absolute right-0 top-1/2 h-14 w-4 items-end justify-center active:opacity-60"
      >
        <View className="h-10 w-1.5 rounded-l-full bg-violet" />
      </Pressable>
      {isOpen && (
        <Sheet title="Developer panel" subtitle="Not part of release builds" onClose={closePanel}>
          <FullAccessControls onDone={closePanel} />
          <SampleJournalControls onDone={closePanel} />
        </Sheet>
      )}
    </>
  );
}
