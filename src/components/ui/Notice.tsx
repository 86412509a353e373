import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space, tints, type Tint } from '@/theme';

import { Ground } from './ground';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface Props extends Pick<ViewProps, 'role' | 'testID'> {
  title?: string;
  text?: string;
  tint?: Tint;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice({
  title,
  text,
  tint = 'neutral',
  icon = 'information-circle',
  children,
  ...view
}: Props) {
  return (
    <Ground value="light">
      <View style={[styles.notice, { backgroundColor: tints[tint].soft }]} {...view}>
        <Icon name={icon} color={tints[tint].strong} />
        <View style={styles.words}>
          {title ? <Txt variant="strong">{title}</Txt> : null}
          {text ? <Txt variant="small">{text}</Txt> : null}
          {children}
        </View>
      </View>
    </Ground>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: radius.card },
  words: { flex: 1, gap: space.xs },
});
