import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Chip, ChipGroup } from './Chip';
import { Txt } from './Txt';

interface Props {
  label: string;
  value: number | null;
  onChange: (value: number) => void;
  /** What 1 and 5 mean. */
  low: string;
  high: string;
}

const STEPS = [1, 2, 3, 4, 5];

export function ScalePicker({ label, value, onChange, low, high }: Props) {
  const meaning: Record<number, string> = { 1: `, ${low}`, 5: `, ${high}` };
  return (
    <View style={styles.scale}>
      <ChipGroup label={label} role="radiogroup">
        {STEPS.map((step) => (
          <Chip
            key={step}
            role="radio"
            title={String(step)}
            label={`${step} of 5${meaning[step] ?? ''}`}
            selected={step === value}
            onPress={() => onChange(step)}
            style={styles.step}
          />
        ))}
      </ChipGroup>
      <View aria-hidden style={styles.ends}>
        <Txt variant="caption" tone="muted">
          {low}
        </Txt>
        <Txt variant="caption" tone="muted">
          {high}
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: 6 },
  step: { flex: 1, minHeight: 48, paddingHorizontal: 0 },
  ends: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
});
