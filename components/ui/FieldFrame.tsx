import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ColorRole } from '@/constants/colors';
import { FIELD_HEIGHT, RADII, SPACING } from '@/constants/layout';
import { TYPOGRAPHY } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export type FieldProps = {
  label: string;
  error?: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  /** The colour behind the field. The label uses it to cut a gap in the outline. */
  backdrop?: 'background' | 'surface';
};

type FieldFrameProps = FieldProps & { isFocused?: boolean; children: ReactNode };

function getAccentColor({ error, isFocused }: FieldFrameProps): ColorRole | null {
  if (error !== undefined) return 'error';
  return isFocused ? 'primary' : null;
}

/** The outline, label and supporting text of a Material 3 outlined field. */
export function FieldFrame(props: FieldFrameProps) {
  const { label, error, hint, backdrop = 'background', children } = props;
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const accentColor = getAccentColor(props);
  const supportingText = error ?? hint;
  const labelOverlap = (TYPOGRAPHY.labelSmall.lineHeight * fontScale) / 2;
  useAnnouncement(error);

  return (
    <View>
      <AppText
        aria-hidden
        variant="labelSmall"
        color={accentColor ?? 'onSurfaceVariant'}
        style={[styles.label, { backgroundColor: colors[backdrop], marginBottom: -labelOverlap }]}
      >
        {label}
      </AppText>
      <View style={styles.box}>
        <View
          style={[
            styles.outline,
            { borderColor: colors[accentColor ?? 'outline'], borderWidth: accentColor ? 2 : 1 },
          ]}
        />
        {children}
      </View>
      {supportingText !== undefined && (
        <AppText
          variant="labelSmall"
          color={error === undefined ? 'onSurfaceVariant' : 'error'}
          style={styles.supportingText}
        >
          {supportingText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginHorizontal: SPACING.md,
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'none',
  },
  box: { minHeight: FIELD_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  outline: { position: 'absolute', inset: 0, borderRadius: RADII.field, pointerEvents: 'none' },
  supportingText: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
