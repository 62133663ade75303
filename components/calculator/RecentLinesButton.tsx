import { RecentLines } from '@/components/calculator/RecentLines';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useRecentCalculations } from '@/hooks/calculator/useRecentCalculations';
import { useDisclosure } from '@/hooks/useDisclosure';

/** Opens all five lines at full size, for a display that has room for fewer. */
export function RecentLinesButton() {
  const dialog = useDisclosure();
  if (useRecentCalculations().length === 0) return null;

  return (
    <>
      <IconButton icon="unfold-more" label="Recent calculations" onPress={dialog.onOpen} />
      {dialog.isOpen && (
        <Dialog title="Recent calculations" dismissLabel="Close" onDismiss={dialog.onClose}>
          <RecentLines lineHeight={TOUCH_TARGET_SIZE} onSelect={dialog.onClose} />
        </Dialog>
      )}
    </>
  );
}
