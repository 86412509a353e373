import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button, Sheet, TextField, Txt } from '@/components/ui';
import { catalogue } from '@/data/seed';
import { space } from '@/theme';

import { Checklist } from './Checklist';
import { findExercises } from './find-exercises';

interface Props {
  visible: boolean;
  chosen: string[];
  onChange: (exerciseIds: string[]) => void;
  onClose: () => void;
}

const MOST_SHOWN = 20;

export function ExerciseSheet({ visible, chosen, onChange, onClose }: Props) {
  const [query, setQuery] = useState('');
  const { height } = useWindowDimensions();
  const searching = query.trim() !== '';
  const found = findExercises(query, catalogue.exercises).map(({ id }) => id);
  const shown = searching ? found.slice(0, MOST_SHOWN) : chosen;
  const close = () => {
    setQuery('');
    onClose();
  };

  return (
    <Sheet
      visible={visible}
      title="Exercises to avoid"
      onClose={close}
      footer={<Button title="Done" onPress={close} />}
    >
      {/* As tall with no matches as with many, so that the field stays put while typing. */}
      <View style={{ minHeight: height - 220, gap: space.md }}>
        <TextField
          label="Find an exercise"
          placeholder="Back squat"
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
          maxLength={60}
        />
        {shown.length > 0 ? (
          <Checklist
            title={searching ? 'Matches' : 'Left out'}
            items={shown}
            chosen={chosen}
            labelOf={(id) => catalogue.exercise(id).name}
            onToggle={(id) =>
              onChange(
                chosen.includes(id)
                  ? chosen.filter((other) => other !== id)
                  : [...chosen, id].sort(),
              )
            }
          />
        ) : (
          <Txt tone="muted">
            {searching
              ? 'No exercise has that name. Try one word, such as "squat".'
              : 'Type a name, then tick what you want left out.'}
          </Txt>
        )}
        {found.length > MOST_SHOWN && (
          <Txt variant="small" tone="muted">
            {found.length - MOST_SHOWN} more. Type another word to narrow them down.
          </Txt>
        )}
      </View>
    </Sheet>
  );
}
