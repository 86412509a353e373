import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Blank, Card, Notice, Segmented } from '@/components/ui';
import { catalogue } from '@/data/seed';
import { counted } from '@/domain/common/words';
import { CEILING } from '@/domain/plan/budget';
import { digestOf } from '@/domain/progress/digest';
import { adherenceIn, liftsIn, startOf, weeksSoFar, type Span } from '@/domain/progress/series';
import type { Training } from '@/domain/training/types';
import { useToday } from '@/hooks/use-today';
import { useHistory } from '@/store/history';
import { useTraining } from '@/store/training';
import { colors } from '@/theme';

import { AdherenceCard } from './AdherenceCard';
import { SetsCard } from './SetsCard';
import { StrengthCard } from './StrengthCard';

const SPANS = [
  { value: 'recent', title: '12 weeks' },
  { value: 'year', title: 'Year' },
  { value: 'all', title: 'All time' },
] as const;

function Charts({ training: { block, profile } }: { training: Training }) {
  const history = useHistory();
  const today = useToday();
  const [chosenSpan, setSpan] = useState<Span | null>(null);
  if (!history) return <ActivityIndicator aria-label="Loading your history" color={colors.muted} />;

  const digests = [...history.digests, digestOf(block, catalogue)];
  const weeks = weeksSoFar(digests, today);
  const trained = weeks.filter((week) => week.done > 0);
  const isRecent = trained.map((week) => week.startDate >= startOf('recent', today));
  const span = chosenSpan ?? (isRecent.includes(true) ? 'recent' : 'all');

  return (
    <>
      {history.unreadable > 0 && (
        <Notice
          tint="caution"
          icon="warning"
          text={`The charts leave out ${counted(history.unreadable, 'earlier block')} that could not be read. Nothing was deleted. Restoring an export can bring it back.`}
        />
      )}
      {trained.length === 0 ? (
        <Card>
          <Blank
            icon="stats-chart-outline"
            title="Your charts start with one workout"
            text="Log a set, and your strength, weekly sets and workouts done appear here."
            action={{ title: 'Go to Home', onPress: () => router.navigate('/') }}
          />
        </Card>
      ) : (
        <>
          {isRecent.includes(false) && (
            <Segmented label="Period" options={SPANS} value={span} onChange={setSpan} />
          )}
          <StrengthCard
            lifts={liftsIn(digests)}
            from={startOf(span, today)}
            units={profile.units}
          />
          <AdherenceCard adherence={adherenceIn(weeks, startOf(span, today))} />
          <SetsCard weeks={trained} ceiling={CEILING[profile.experience]} />
        </>
      )}
    </>
  );
}

/** The tab stays mounted under the player, so it catches up on return instead of after each set. */
export function ProgressCharts() {
  const training = useTraining();
  const focused = useIsFocused();
  const [shown, setShown] = useState(training);
  if (focused && shown !== training) setShown(training);
  return <Charts training={shown} />;
}
