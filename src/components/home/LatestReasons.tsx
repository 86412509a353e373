import { router } from 'expo-router';

import { ChangeList } from '@/components/review/ChangeList';
import { Button, Card } from '@/components/ui';
import type { ChangeLog } from '@/domain/training/types';

const MOST_SHOWN = 3;

/** The reasons that were filed last, in the order they were given. */
export function LatestReasons({ changes }: { changes: readonly ChangeLog[] }) {
  const filedAt = changes.at(-1)?.createdAt;
  const latest = changes.filter(({ createdAt }) => createdAt === filedAt).slice(0, MOST_SHOWN);
  if (latest.length === 0) return null;
  return (
    <Card title="What changed, and why">
      <ChangeList changes={latest} />
      {changes.length > latest.length && (
        <Button
          kind="secondary"
          compact
          title={`See all ${changes.length} changes`}
          onPress={() => router.navigate('/reasons')}
        />
      )}
    </Card>
  );
}
