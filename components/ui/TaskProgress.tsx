import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { ValueRow } from '@/components/ui/ValueRow';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type TaskProgressProps = { label: string; fraction: number };

/** Takes the place of a screen's buttons while their task runs. */
export function TaskProgress({ label, fraction }: TaskProgressProps) {
  const percent = Math.round(fraction * 100);
  useAnnouncement(label);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <ValueRow label={label} value={`${percent}%`} />
      <ProgressBar fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACING.sm, padding: SPACING.sm } });
