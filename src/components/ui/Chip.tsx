import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, palettes, radius, space } from '@/theme';

import { usePalette } from './ground';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface Props {
  title: string;
  /** For a screen reader, where the title is short for something. */
  label?: string;
  selected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  style?: StyleProp<ViewStyle>;
}

export function Chip({ title, label = title, selected, onPress, role = 'checkbox', style }: Props) {
  const palette = usePalette();
  // On a light page coral is kept for the main button.
  const fill = palette === palettes.navy ? colors.coral : colors.navy;
  return (
    <Touch
      role={role}
      label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[
        styles.chip,
        selected
          ? { backgroundColor: fill, borderColor: fill }
          : { backgroundColor: palette.raised, borderColor: palette.border },
        style,
      ]}
    >
      <Txt variant="strong" centred style={[styles.title, selected && styles.selectedTitle]}>
        {title}
      </Txt>
    </Touch>
  );
}

interface GroupProps {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

/** Chips that wrap, named as one group. */
export function ChipGroup({ label, role = 'group', children }: GroupProps) {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },

  title: { fontSize: 14 },
  selectedTitle: { color: colors.white },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
