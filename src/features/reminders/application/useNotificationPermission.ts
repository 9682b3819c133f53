import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/shared/services/services';

const QUERY_KEY = ['notificationPermission'];

/** The scheduler refetches it on resume, since it can change in the system settings. */
export function useNotificationPermission() {
  const { notifications } = useServices();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => notifications.getPermission() });
}

export function useRequestNotificationPermission() {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(QUERY_KEY, permission),
    meta: { errorToast: false },
  });
}
