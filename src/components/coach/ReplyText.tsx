import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui';
import { EMERGENCY_SIGNS } from '@/domain/safety/advice';
import { space } from '@/theme';

const LIST_ITEM = /^(•|\d+\.) (.*)$/;

function Line({ text }: { text: string }) {
  const [, marker, item] = LIST_ITEM.exec(text) ?? [];
  if (!marker) return <Txt>{text}</Txt>;
  return (
    <View style={styles.item}>
      <Txt tone="muted" style={styles.marker}>
        {marker}
      </Txt>
      <Txt style={styles.itemText}>{item}</Txt>
    </View>
  );
}

/** A reply's paragraphs and lists. A closing reminder is small, so that the advice stays in view. */
export function ReplyText({ text }: { text: string }) {
  return text.split('\n\n').map((paragraph, place) => (
    <View key={place} style={styles.paragraph}>
      {paragraph === EMERGENCY_SIGNS && place > 0 ? (
        <Txt variant="small">{paragraph}</Txt>
      ) : (
        paragraph.split('\n').map((line, row) => <Line key={row} text={line} />)
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  paragraph: { gap: space.xs },
  item: { flexDirection: 'row', gap: space.xs },
  marker: { minWidth: space.lg },
  itemText: { flexShrink: 1 },
});
