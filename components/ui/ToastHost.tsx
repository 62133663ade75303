import { useEffect, useId, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { useStore } from 'zustand';

import { Snackbar } from '@/components/ui/Snackbar';
import { SPACING, TAB_BAR_HEIGHT } from '@/constants/layout';
import { useStores } from '@/context/StoresContext';
import type { ToastMessage } from '@/context/toast-store';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 6000;

/** Clears the tab bar, and a screen's footer buttons. */
const BOTTOM_CLEARANCE = TAB_BAR_HEIGHT + SPACING.xl;

type ActiveToastProps = { toast: ToastMessage; onDismiss: () => void };

function ActiveToast({ toast, onDismiss }: ActiveToastProps) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));

  useLayoutEffect(() => {
    Toast.show({ onHide: onDismiss });
    return Toast.hide;
  }, [onDismiss]);

  // A toast without an action lets touches through to the keys beneath it.
  return (
    <View style={[StyleSheet.absoluteFill, toast.action ? styles.interactive : styles.passive]}>
      <ToastManager
        useModal={false}
        showProgressBar={false}
        position="bottom"
        bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_CLEARANCE}
        duration={toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
        config={{ default: () => <Snackbar toast={toast} onDismiss={onDismiss} /> }}
      />
    </View>
  );
}

/** A dialog is a native window above the app, so the app and each dialog mount their own host. */
export function ToastHost() {
  const hostId = useId();
  const { toast, hostIds, registerHost, dismissToast } = useStore(useStores().toastStore);

  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  if (toast === null || hostIds.at(-1) !== hostId) return null;
  return <ActiveToast key={toast.id} toast={toast} onDismiss={dismissToast} />;
}

const styles = StyleSheet.create({
  interactive: { pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
});
