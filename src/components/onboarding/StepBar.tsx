import { StyleSheet, View } from 'react-native';

import { Meter, Txt } from '@/components/ui';
import { space } from '@/theme';

const STEPS = 3;

export function StepBar({ step }: { step: 1 | 2 | 3 }) {
  return (
    <View accessible accessibilityLabel={`Step ${step} of ${STEPS}`} role="img" style={styles.bar}>
      <View style={styles.meter}>
        <Meter fraction={step / STEPS} />
      </View>
      <Txt variant="small" tone="muted">
        {step} of {STEPS}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  meter: { flex: 1 },
});
