import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/theme';

import { usePalette } from './ground';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; title: string; detail?: string; label?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The choice switches what is shown below, and sets nothing. */
  tabs?: boolean;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  tabs,
}: Props<Value>) {
  const palette = usePalette();
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.track }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touch
            key={option.value}
            role={tabs ? 'tab' : 'radio'}
            label={option.label ?? [option.title, option.detail].filter(Boolean).join(', ')}
            {...(tabs ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: palette.raised }]}
          >
            <Txt
              variant="strong"
              tone={chosen ? 'accent' : 'plain'}
              centred
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {option.title}
            </Txt>
            {option.detail ? (
              <Txt variant="caption" tone="muted" centred maxFontSizeMultiplier={1.3}>
                {option.detail}
              </Txt>
            ) : null}
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.card, padding: 3 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 6,
    paddingHorizontal: space.xs,
    borderRadius: radius.card - 3,
  },
  title: { fontSize: 14 },
});
