import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui';
import { space } from '@/theme';

/** The one number of a card, and what it means. */
export function Headline({ figure, detail }: { figure: string; detail: string }) {
  return (
    <View accessible style={styles.line}>
      <Txt variant="figure">{figure}</Txt>
      <Txt variant="small" tone="muted">
        {detail}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
});
