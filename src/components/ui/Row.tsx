import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type Tint } from '@/theme';

import { Card, Divider } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  tint?: Tint;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  /** For a screen reader; the title and the detail unless given. */
  label?: string;
  onPress?: () => void;
  disabled?: boolean;
}

export function Row({ title, detail, icon, tint, trailing, label, onPress, disabled }: Props) {
  const content = (
    <>
      {icon && <IconTile name={icon} tint={tint} />}
      <View style={styles.words}>
        <Txt variant="strong">{title}</Txt>
        {detail ? (
          <Txt variant="small" tone="muted">
            {detail}
          </Txt>
        ) : null}
      </View>
      {trailing ? (
        <View>{trailing}</View>
      ) : (
        onPress && <Icon name="chevron-forward" size={18} tone="muted" />
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touch
      label={label ?? [title, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      disabled={disabled}
      style={styles.row}
    >
      {content}
    </Touch>
  );
}

/** Rows in one card, with hairlines between them and a title above. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      {title ? <GroupTitle title={title} /> : null}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

export function GroupTitle({ title }: { title: string }) {
  return (
    <Txt variant="subheading" style={styles.title}>
      {title}
    </Txt>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  group: { gap: space.sm },
  title: { marginTop: space.sm },
  card: { paddingVertical: 2, gap: 0 },
});
