import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useJournalMutation, useJournalQuery } from '@/shared/database/journalHooks';
import { targetVersions } from '@/shared/database/schema';
import { getToday, type LocalDate } from '@/shared/utils/dates';

import { targetsFormSchema, toTargetsFormValues, type Targets } from '../domain/targets';
import { readTargets, replaceTargetsFromDate } from '../infrastructure/targetQueries';

export function useTargets(date: LocalDate) {
  return useJournalQuery({
    queryKey: ['targets', date],
    tables: [targetVersions],
    queryFn: (database) => readTargets(database, date),
  });
}

/** The new targets take effect today, and earlier days keep theirs. */
export function useSaveTargets() {
  return useJournalMutation({
    tables: [targetVersions],
    mutationFn: (database, targets: Targets) =>
      replaceTargetsFromDate(database, getToday(), targets),
  });
}

export function useTargetsForm(initialTargets: Targets) {
  return useForm({
    resolver: zodResolver(targetsFormSchema),
    defaultValues: toTargetsFormValues(initialTargets),
    mode: 'onTouched',
  });
}
