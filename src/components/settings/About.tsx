import Constants from 'expo-constants';

import { Card, GroupTitle, Txt } from '@/components/ui';
import { ASK_FIRST, DISCLAIMER } from '@/domain/safety/advice';

export function About() {
  return (
    <>
      <GroupTitle title="About" />
      <Card>
        <Txt variant="small">{DISCLAIMER}</Txt>
        <Txt variant="small">{ASK_FIRST}</Txt>
        <Txt variant="small">There is no account and no tracking.</Txt>
      </Card>
      <Txt variant="caption" tone="muted" centred>
        Adaptive Workout Plan {Constants.expoConfig?.version}
      </Txt>
    </>
  );
}
