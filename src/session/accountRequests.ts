import { useMutation, useQuery, type UseMutationOptions } from '@tanstack/react-query';

import { useServices } from '@/platform/services';

/** A request runs once, even offline, and its result is dropped soon after its screen closes. */
const REQUEST_OPTIONS = { networkMode: 'always', retry: false, gcTime: 1000 } as const;

/** The state of an action that goes straight to the server instead of through the queue. */
export function useAccountAction<Result, Input = void>(
  action: (input: Input) => Promise<Result>,
  options?: Pick<UseMutationOptions<Result, Error, Input>, 'onSuccess' | 'onError'>,
) {
  return useMutation({ ...REQUEST_OPTIONS, ...options, mutationFn: action });
}

/** Data that is read from the server each time its screen opens, instead of being synchronised. */
function useServerQuery<Data>(name: string, fetchData: () => Promise<Data>, isEnabled = true) {
  return useQuery({
    ...REQUEST_OPTIONS,
    staleTime: 0,
    queryKey: [name],
    queryFn: fetchData,
    enabled: isEnabled,
  });
}

/** The user's passkeys and received invitations. */
export function useAccountQuery() {
  const { accounts } = useServices().apiClient;
  return useServerQuery('account', () => accounts.getAccount());
}

export function useBackupStatusQuery(isEnabled: boolean) {
  const { accounts } = useServices().apiClient;
  return useServerQuery('backupStatus', () => accounts.getBackupStatus(), isEnabled);
}
