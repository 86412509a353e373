import { useState } from 'react';

import { Button, FieldError, Sheet, TextField, toast, Txt } from '@/components/ui';
import { deleteAllData } from '@/store/data';

import { useTask } from './use-task';

const WORD = 'DELETE';

export function DeleteSheet({ onClose }: { onClose: () => void }) {
  const [typed, setTyped] = useState('');
  const [mistyped, setMistyped] = useState(false);
  const task = useTask();

  function confirm() {
    // Keyboards add a space after a word, and some ignore the request for capitals.
    if (typed.trim().toUpperCase() !== WORD) return setMistyped(true);
    task.run(async () => {
      await deleteAllData();
      onClose();
      toast('All data deleted');
    });
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title="Delete all data?"
      // In the footer the field stays in view above the keyboard, however small the phone.
      footer={
        <>
          <TextField
            label={`Type ${WORD} to confirm`}
            value={typed}
            onChangeText={(text) => {
              setTyped(text);
              setMistyped(false);
            }}
            onSubmitEditing={confirm}
            error={mistyped ? `Nothing was deleted. Type the word ${WORD} first.` : null}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
          {task.failed && <FieldError message="Some data could not be deleted. Try again." />}
          <Button title="Delete everything" kind="danger" busy={task.busy} onPress={confirm} />
        </>
      }
    >
      <Txt>
        Your plan, workouts, coach messages and settings go from this device for good. Exports that
        you saved elsewhere stay.
      </Txt>
      <Txt variant="small" tone="muted">
        This does not cancel a subscription. Do that in the App Store or Google Play, or keep it and
        restore the purchase later.
      </Txt>
    </Sheet>
  );
}
