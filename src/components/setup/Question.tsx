import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui';
import { space } from '@/theme';

interface Props {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function Question({ title, hint, children }: Props) {
  return (
    <View style={styles.question}>
      <View>
        <Txt variant="subheading">{title}</Txt>
        {hint ? (
          <Txt variant="small" tone="muted">
            {hint}
          </Txt>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ question: { gap: space.sm } });
