// Modules load on first use. This loads with the player, so that the first "Set done" need not wait.
import 'expo-haptics';

import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { Session, Training, Workout } from '@/domain/training/types';
import { logSet, type Entry } from '@/domain/workout/log';
import { exerciseProgress, painSuspects, type Position } from '@/domain/workout/position';
import { act } from '@/store/training';

import { haptics } from './feedback';
import { Lifting } from './Lifting';
import { SetSheets, type OpenSheet } from './sheets/SetSheets';
import { Standby } from './Standby';
import { TopBar } from './TopBar';
import { useCurrentSet } from './use-current-set';
import { useResting } from './use-resting';
import { WarmUp } from './WarmUp';

interface Props {
  training: Training;
  workout: Workout;
  session: Session;
  position: Position;
  sheet: OpenSheet | null;
  setSheet: (sheet: OpenSheet | null) => void;
}

export function RunningWorkout({ training, workout, session, position, sheet, setSheet }: Props) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const current = useCurrentSet(training, session, position);
  const resting = useResting(workout.rest);
  const { number, count } = exerciseProgress(session);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      setSheet({ kind: 'leave' });
      return true;
    });
    return () => back.remove();
  }, [setSheet]);

  const log = (entry: Entry) => {
    act(logSet(position, entry));
    haptics.logged();
  };
  const openPain = useLatestCallback(() =>
    setSheet({ kind: 'pain', exerciseIds: painSuspects(session, position, resting) }),
  );
  const shared = { training, session, current, covered: sheet !== null };

  return (
    <>
      <TopBar
        session={session}
        title={workout.warmedUp ? `Exercise ${number} of ${count}` : session.name}
        current={workout.warmedUp ? position.index : undefined}
        onLeave={() => setSheet({ kind: 'leave' })}
        onOverview={() => setSheet({ kind: 'overview' })}
        onPain={openPain}
      />
      {!workout.warmedUp && <WarmUp {...shared} />}
      <Standby shown={workout.warmedUp}>
        <Lifting {...shared} rest={workout.rest} resting={resting} open={setSheet} onLog={log} />
      </Standby>
      <SetSheets
        sheet={sheet}
        session={session}
        current={current}
        onLog={log}
        onClose={() => setSheet(null)}
      />
    </>
  );
}
