import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Sheet, Touch, Txt } from '@/components/ui';
import { catalogue } from '@/data/seed';
import { colors, radius, space } from '@/theme';

import { useScreenfulFirst } from './use-screenful-first';

interface Props {
  ids: string[];
  value: string;
  onChange: (id: string) => void;
}

export function LiftPicker({ ids, value, onChange }: Props) {
  const [open, setOpen] = useState(false);
  const shown = useScreenfulFirst(ids, open);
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
          <View role="radiogroup" aria-label="Lifts">
            {shown.map((id) => (
              <Touch
                key={id}
                role="radio"
                label={catalogue.exercise(id).name}
                aria-checked={id === value}
                onPress={() => {
                  onChange(id);
                  setOpen(false);
                }}
                style={styles.option}
              >
                <Txt variant={id === value ? 'strong' : 'body'} style={styles.name}>
                  {catalogue.exercise(id).name}
                </Txt>
                {id === value && <Icon name="checkmark" tone="accent" />}
              </Touch>
            ))}
          </View>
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
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  name: { flex: 1 },
});
