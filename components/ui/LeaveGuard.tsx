import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';

type LeaveGuardProps = { isEdited: boolean; isFinished?: boolean };

/** Asks before an edited form is left, and leaves the form once it is finished. */
export function LeaveGuard({ isEdited, isFinished }: LeaveGuardProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // A form that is out of sight does not block a change made from another screen.
  usePreventRemove(isEdited && !isFinished && isFocused, ({ data }) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function discardChanges(action: NavigationAction) {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  if (blockedAction === null) return null;
  return (
    <Dialog
      title="Discard changes?"
      message="What you entered has not been saved."
      dismissLabel="Keep editing"
      action={
        <Button
          variant="destructive"
          label="Discard"
          onPress={() => discardChanges(blockedAction)}
        />
      }
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
