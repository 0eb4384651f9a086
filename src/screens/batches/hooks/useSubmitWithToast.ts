import { showToast } from '@/components';
import { useErrorMessage } from '@/i18n';
import { useSubmitMutations, type MutationInput } from '@/sync';

/** For an edit that has no form. The function shows the outcome and resolves to its success. */
export function useSubmitWithToast() {
  const submitMutations = useSubmitMutations();
  const describeError = useErrorMessage();

  return async (mutations: MutationInput[], successMessage: string): Promise<boolean> => {
    try {
      await submitMutations(mutations);
      showToast(successMessage);
      return true;
    } catch (error) {
      showToast(describeError(error), 'error');
      return false;
    }
  };
}
