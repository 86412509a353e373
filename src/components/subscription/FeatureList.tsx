import { StyleSheet, View } from 'react-native';

import { Card, Divider, Icon, Row, Txt } from '@/components/ui';
import type { PaidFeature } from '@/domain/entitlement/types';
import { space } from '@/theme';

import { FEATURES } from './features';

/** What the subscription adds, led by the feature that the user reached for. */
export function FeatureList({ first }: { first: PaidFeature }) {
  const others = Object.values(FEATURES).filter((feature) => feature !== FEATURES[first]);
  return (
    <Card style={styles.card}>
      <Row {...FEATURES[first]} />
      <Divider />
      <Txt variant="small" tone="muted" style={styles.also}>
        Also included
      </Txt>
      {others.map(({ title }) => (
        <View key={title} style={styles.line}>
          <Icon name="checkmark-circle" tone="done" />
          <Txt style={styles.title}>{title}</Txt>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, gap: 0 },
  also: { marginTop: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: space.sm },
  title: { flex: 1 },
});
