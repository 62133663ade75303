import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ToastHost } from '@/components/ui/ToastHost';
import { RADII, SPACING } from '@/constants/layout';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

type DialogProps = {
  title: string;
  message?: string;
  dismissLabel?: string;
  /** The confirming button, shown after the dismissing one. */
  action?: ReactNode;
  /** Called by the dismissing button, the scrim and Android's back button. */
  onDismiss: () => void;
  /** Called once the dialog's window is visible. */
  onShow?: () => void;
  children?: ReactNode;
};

/** A Material 3 dialog. It is open for as long as it is mounted. */
export function Dialog(props: DialogProps) {
  const { title, message, dismissLabel = 'Cancel', action, onDismiss, onShow, children } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top + SPACING.lg, marginBottom: insets.bottom + SPACING.lg };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
      onShow={onShow}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <Card onAccessibilityEscape={onDismiss} style={[styles.dialog, margins]}>
          <AppText
            role="heading"
            variant="titleMedium"
            maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <ScrollView
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {message !== undefined && <AppText color="onSurfaceVariant">{message}</AppText>}
            {children}
          </ScrollView>
          <ButtonRow>
            <Button variant="text" label={dismissLabel} onPress={onDismiss} />
            {action}
          </ButtonRow>
        </Card>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 20 },
  dialog: {
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    padding: SPACING.md,
    borderRadius: RADII.dialog,
  },
  title: { flexShrink: 0, paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.md },
});
