import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space } from '@/theme';

import { usePalette } from './ground';
import { Txt } from './Txt';

interface Props extends ViewProps {
  title?: string;
  /** A short fact at the end of the title's line. */
  aside?: string;
}

export function Card({ title, aside, style, children, ...view }: Props) {
  const { raised, border } = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: raised, borderColor: border }, style]} {...view}>
      {title ? (
        <View style={styles.head}>
          <Txt variant="subheading" style={styles.title}>
            {title}
          </Txt>
          {aside ? (
            <Txt variant="small" tone="muted">
              {aside}
            </Txt>
          ) : null}
        </View>
      ) : null}
      {children}
    </View>
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: usePalette().border }} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, padding: space.lg, gap: space.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
});
