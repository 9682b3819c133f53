import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useJournalQuery } from '@/shared/database/journalHooks';
import { targetVersions } from '@/shared/database/schema';
import type { LocalDate } from '@/shared/utils/dates';

import { targetsFormSchema, toTargetsFormValues, type Targets } from '../domain/targets';
import { readTargets } from '../infrastructure/targetQueries';

export function useTargets(date: LocalDate) {
  return useJournalQuery({
    queryKey: ['targets', date],
    tables: [targetVersions],
    queryFn: (database) => readTargets(database, date),
  });
}

export function useTargetsForm(initialTargets: Targets) {
  return useForm({
    resolver: zodResolver(targetsFormSchema),
    defaultValues: toTargetsFormValues(initialTargets),
    mode: 'onTouched',
  });
}
