import { onlineManager, useMutation } from '@tanstack/react-query';
import { unreachable } from '../api/client';
import { refreshKinds } from './queryClient';

/** `run` resolves once everything that follows the kinds in `changes` shows the write. */
export const useWrite = (write, { changes = [], ...options } = {}) => {
  const mutation = useMutation({
    ...options,
    mutationFn: async input => {
      if (!onlineManager.isOnline()) {
        throw unreachable(
          'This change needs a connection. Try again when you have signal.',
        );
      }
      const result = await write(input);
      await refreshKinds(changes);
      return result;
    },
  });
  return { ...mutation, run: mutation.mutateAsync, busy: mutation.isPending };
};
