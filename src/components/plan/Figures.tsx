import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui';
import { space } from '@/theme';

export function Figures({ figures }: { figures: readonly { value: string; label: string }[] }) {
  return (
    <View style={styles.figures}>
      {figures.map(({ value, label }) => (
        <View key={label} accessible style={styles.figure}>
          <Txt variant="figure">{value}</Txt>
          <Txt variant="small" tone="muted">
            {label}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.sm },
  figure: { flexGrow: 1 },
});
