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

/** The user's passkeys and received invitations, which are not synchronised. */
export function useAccountQuery() {
  const { apiClient } = useServices();
  return useQuery({
    ...REQUEST_OPTIONS,
    queryKey: ['account'],
    queryFn: () => apiClient.accounts.getAccount(),
  });
}
