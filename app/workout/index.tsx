import { Stack } from 'expo-router';

import { Page } from '@/components/ui';
import { Player } from '@/components/workout/Player';

export default function WorkoutRoute() {
  return (
    <Page ground="navy" scroll={false}>
      {/* A swipe to the right is Undo here, so it must not also be iOS's way back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Player />
    </Page>
  );
}
