import { StyleSheet, View } from 'react-native';

import { Icon, Touch, Txt } from '@/components/ui';
import { colors, space } from '@/theme';

interface Props<Item> {
  title: string;
  items: readonly Item[];
  chosen: readonly Item[];
  labelOf: (item: Item) => string;
  onToggle: (item: Item) => void;
}

export function Checklist<Item extends string>(props: Props<Item>) {
  const { title, items, chosen, labelOf, onToggle } = props;
  return (
    <View role="group" aria-label={title}>
      <Txt variant="label" tone="muted">
        {title}
      </Txt>
      {items.map((item) => {
        const ticked = chosen.includes(item);
        return (
          <Touch
            key={item}
            role="checkbox"
            label={labelOf(item)}
            aria-checked={ticked}
            onPress={() => onToggle(item)}
            style={styles.line}
          >
            <Icon
              name={ticked ? 'checkbox' : 'square-outline'}
              size={24}
              color={ticked ? colors.navy : colors.outline}
            />
            <Txt style={styles.label}>{labelOf(item)}</Txt>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
});
