import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { IconTile, type IconName } from './Icon';
import { Txt } from './Txt';

interface Props {
  icon: IconName;
  title: string;
  /** Names the next step. */
  text: string;
  action?: ButtonProps;
}

/** What a page or a card shows while it has nothing else to. */
export function Blank({ icon, title, text, action }: Props) {
  return (
    <View style={styles.blank}>
      <IconTile name={icon} size={56} />
      <Txt variant="heading" centred>
        {title}
      </Txt>
      <Txt tone="muted" centred>
        {text}
      </Txt>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: {
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xl,
    paddingHorizontal: space.lg,
  },
  action: { marginTop: space.xs, paddingHorizontal: space.xl },
});
