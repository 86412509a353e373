import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useBrowserBack } from '@/hooks/use-browser-back';

import { goBack } from './leave';
import { ConfirmSheet } from './Sheet';

/** Asks before a screen with unsaved edits is left, whether by its arrow, a swipe or Android's back. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setHeld(data.action));
  useBrowserBack(unsaved ? goBack : null);
  return (
    <ConfirmSheet
      visible={held !== null}
      title="Leave without saving?"
      message="What you entered here will not reach your plan."
      confirm="Discard changes"
      cancel="Keep editing"
      danger
      onClose={() => setHeld(null)}
      onConfirm={() => {
        setHeld(null);
        if (held) navigation.dispatch(held);
      }}
    />
  );
}
