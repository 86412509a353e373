import { Page } from '@/components/ui';
import { Player } from '@/components/workout/Player';

export default function WorkoutRoute() {
  return (
    <Page ground="navy" scroll={false}>
      <Player />
    </Page>
  );
}
