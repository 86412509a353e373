import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipGroup, Icon, Sheet, Touch, Txt } from '@/components/ui';
import { catalogue } from '@/data/seed';
import { colors, radius, space } from '@/theme';

interface Props {
  ids: string[];
  value: string;
  onChange: (id: string) => void;
}

export function LiftPicker({ ids, value, onChange }: Props) {
  const [open, setOpen] = useState(false);
  const { name } = catalogue.exercise(value);
  return (
    <>
      <Touch
        label={`${name}, choose another lift`}
        onPress={() => setOpen(true)}
        style={styles.box}
      >
        <Txt variant="strong" style={styles.name}>
          {name}
        </Txt>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Touch>
      {open && (
        <Sheet visible title="Choose a lift" onClose={() => setOpen(false)}>
          <ChipGroup label="Lifts" role="radiogroup">
            {ids.map((id) => (
              <Chip
                key={id}
                role="radio"
                title={catalogue.exercise(id).name}
                selected={id === value}
                onPress={() => {
                  onChange(id);
                  setOpen(false);
                }}
              />
            ))}
          </ChipGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  name: { flex: 1 },
});
