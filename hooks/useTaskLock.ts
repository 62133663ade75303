import { usePreventRemove } from '@react-navigation/native';

import { useToast } from '@/hooks/useToast';

/** Keeps the screen open while its task holds the database, when no other screen could load. */
export function useTaskLock(isRunning: boolean): void {
  const showToast = useToast();
  usePreventRemove(isRunning, () => showToast('Please wait until this finishes'));
}
