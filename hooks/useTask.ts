import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import type { ProgressListener } from '@/domain/progress';
import { SAVE_FAILURE_MESSAGE, useToast } from '@/hooks/useToast';

/** The first element of the key of a query that writes can make stale. */
type QueryScope = 'business' | 'history' | 'backup';

/** A ledger write also adds a history entry and can change the backup reminder. */
export const LEDGER_SCOPES: QueryScope[] = ['business', 'history', 'backup'];

type TaskOptions<Input, Output> = {
  mutationFn: (input: Input, onProgress: ProgressListener) => Promise<Output>;
  /** The queries that a successful write makes stale. */
  scopes?: QueryScope[];
  failureMessage?: string;
  /**
   * Accepts a call while another is running. By default it is ignored, as a double tap should
   * be.
   */
  allowsOverlap?: boolean;
  onSuccess?: (output: Output, input: Input) => void;
};

/** A mutation with progress. It refreshes `scopes` on success and shows a toast on failure. */
export function useTask<Output, Input = void>(options: TaskOptions<Input, Output>) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [progress, setProgress] = useState(0);
  // A ref, because the second press of a double tap can arrive before the next render.
  const isRunningRef = useRef(false);

  /** Whole percentages limit a long task to a hundred renders. */
  function reportProgress(fraction: number) {
    setProgress(Math.floor(fraction * 100) / 100);
  }

  const mutation = useMutation({
    mutationFn: (input: Input) => options.mutationFn(input, reportProgress),
    onError: () => showToast(options.failureMessage ?? SAVE_FAILURE_MESSAGE),
    onSuccess(output, input) {
      for (const scope of options.scopes ?? []) {
        void queryClient.invalidateQueries({ queryKey: [scope] });
      }
      options.onSuccess?.(output, input);
    },
    onSettled() {
      isRunningRef.current = false;
    },
  });

  function startMutation(input: Input) {
    if (isRunningRef.current && !options.allowsOverlap) return;
    isRunningRef.current = true;
    setProgress(0);
    mutation.mutate(input);
  }

  return { ...mutation, mutate: startMutation, progress };
}
