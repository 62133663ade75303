import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/hooks/useToast';

export function useCopyText() {
  const { clipboard } = useServices();
  const showToast = useToast();

  return async function copyText(text: string) {
    try {
      await clipboard.writeText(text);
      showToast('Copied');
    } catch {
      showToast('Error');
    }
  };
}
