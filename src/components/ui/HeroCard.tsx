import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, type Tint } from '@/theme';

import { Badge } from './Badge';
import { Button, type ButtonProps } from './Button';
import { Ground } from './ground';
import { Txt } from './Txt';

interface Props {
  badge?: string;
  badgeTint?: Tint;
  title: string;
  detail?: string;
  /** The screen's main button, as the card's foot. */
  action?: Pick<ButtonProps, 'title' | 'label' | 'icon' | 'onPress' | 'busy'>;
  children?: ReactNode;
}

export function HeroCard({ badge, badgeTint, title, detail, action, children }: Props) {
  return (
    <Ground value="navy">
      <View style={styles.hero}>
        <View style={styles.body}>
          {badge ? <Badge text={badge} tint={badgeTint} solid /> : null}
          <View style={styles.words}>
            <Txt variant="title" aria-level={2}>
              {title}
            </Txt>
            {detail ? <Txt tone="muted">{detail}</Txt> : null}
          </View>
          {children}
        </View>
        {action && <Button {...action} style={styles.foot} />}
      </View>
    </Ground>
  );
}

const styles = StyleSheet.create({
  hero: { backgroundColor: colors.navy, borderRadius: radius.hero, overflow: 'hidden' },
  body: { padding: 20, gap: space.md },
  words: { gap: space.xs },
  foot: { borderRadius: 0, minHeight: 56 },
});
