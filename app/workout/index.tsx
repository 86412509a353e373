import { Stack } from 'expo-router';

import { Player } from '@/components/workout/Player';

export default function WorkoutRoute() {
  return (
    <>
      {/* A swipe to the right is Undo here, so it must not also be iOS's way back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Player />
    </>
  );
}
