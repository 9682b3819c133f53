import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { restoreDrafts } from '@/features/meals/application/restoreDrafts';
import { NewerSchemaError } from '@/shared/database/applyMigrations';
import { openJournalDatabase } from '@/shared/database/journalDatabase';
import { JournalDatabaseContext } from '@/shared/database/journalHooks';
import { isDiskFullError } from '@/shared/database/storageErrors';
import { useServices } from '@/shared/services/services';

import { FatalErrorScreen } from './FatalErrorScreen';

function getOpenErrorMessage(error: Error): string {
  if (error instanceof NewerSchemaError) {
    return 'It was saved by a newer version of Platenote. Update the app to open it.';
  }
  return isDiskFullError(error)
    ? 'Your phone is out of storage. Free some space and try again. Nothing has been deleted.'
    : 'Nothing has been deleted. Try again, or restart your phone. Don’t uninstall the app: that would erase your journal.';
}

/** Opens and migrates the database. A database that fails to open is never recreated. */
export function JournalProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const {
    data: journal,
    error,
    refetch,
  } = useQuery({
    queryKey: ['journalDatabase'],
    queryFn: async () => {
      await restoreDrafts();
      return openJournalDatabase(await services.openSqlConnection());
    },
    staleTime: 'static',
    gcTime: Infinity,
  });
  if (error) {
    return (
      <FatalErrorScreen
        title="Couldn’t open your journal"
        message={getOpenErrorMessage(error)}
        onRetry={refetch}
      />
    );
  }
  return journal && <JournalDatabaseContext value={journal}>{children}</JournalDatabaseContext>;
}
