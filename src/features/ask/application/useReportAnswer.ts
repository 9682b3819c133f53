import { useMutation } from '@tanstack/react-query';

import { useApiSession } from '@/features/subscription/application/useApiSession';
import type { ApiSchemas } from '@/shared/api/apiClient';

import { sendReport } from '../infrastructure/askApi';

export function useReportAnswer() {
  const session = useApiSession();
  return useMutation({
    mutationFn: (report: ApiSchemas['ReportRequest']) => sendReport(session, report),
    meta: { errorToast: false },
  });
}
