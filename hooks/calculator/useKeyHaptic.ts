import { useServices } from '@/context/ServicesContext';
import { useSetting } from '@/context/StoresContext';

/** Returns undefined while key vibration is off. */
export function useKeyHaptic(): (() => void) | undefined {
  const { playKeyHaptic } = useServices();
  return useSetting('isKeyVibrationEnabled') ? playKeyHaptic : undefined;
}
