import { StyleSheet, View } from 'react-native';

import { colors, radius, space, tints, type Tint } from '@/theme';

import { Txt } from './Txt';

interface Props {
  text: string;
  tint?: Tint;
  solid?: boolean;
}

export function Badge({ text, tint = 'accent', solid }: Props) {
  const { strong, soft } = tints[tint];
  const fill = tint === 'accent' ? colors.coral : strong;
  return (
    <View style={[styles.badge, { backgroundColor: solid ? fill : soft }]}>
      <Txt variant="label" style={[styles.text, { color: solid ? colors.white : strong }]}>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    borderRadius: radius.pill,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
  },
  text: { fontSize: 12, lineHeight: 16 },
});
