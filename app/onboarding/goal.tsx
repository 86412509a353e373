import { router, useFocusEffect } from 'expo-router';
import { useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';

import { GoalIdeas } from '@/components/onboarding/GoalIdeas';
import { GoalResult } from '@/components/onboarding/GoalResult';
import { StepBar } from '@/components/onboarding/StepBar';
import { Button, Page, TextField } from '@/components/ui';
import { catalogue } from '@/data/seed';
import { matchGoal } from '@/domain/goal/match';
import { goalTextProblem } from '@/domain/goal/text';
import { useHeadStart } from '@/hooks/use-head-start';
import { editGoal, interpretGoal, refreshSamples, useDraft } from '@/store/draft';
import { space } from '@/theme';

const MATCHER = [() => matchGoal('stronger legs', catalogue)];

export default function GoalScreen() {
  const goalText = useDraft((draft) => draft.goalText);
  const candidates = useDraft((draft) => draft.candidates);
  const chosen = useDraft((draft) => draft.choice !== null);
  const input = useRef<TextInput>(null);
  const { control, handleSubmit } = useForm({ defaultValues: { goalText } });
  const { field, fieldState } = useController({
    control,
    name: 'goalText',
    rules: { validate: (text) => goalTextProblem(text) ?? true },
  });
  useHeadStart(MATCHER);
  useFocusEffect(refreshSamples);

  const type = (text: string) => {
    field.onChange(text);
    editGoal(text);
  };
  const interpret = handleSubmit((values) => {
    Keyboard.dismiss();
    interpretGoal(values.goalText);
  });
  const tryAgain = () => {
    editGoal();
    input.current?.focus();
  };

  return (
    <Page
      back
      bar={<StepBar step={1} />}
      title="What do you want from training?"
      footer={
        candidates ? (
          <View style={styles.answers}>
            <Button
              kind="secondary"
              title="Try again"
              onPress={tryAgain}
              style={!chosen && styles.wide}
            />
            {chosen && (
              <Button
                title="Looks right"
                onPress={() => router.navigate('/onboarding/setup')}
                style={styles.wide}
              />
            )}
          </View>
        ) : (
          <Button title="Interpret" onPress={interpret} />
        )
      }
    >
      <TextField
        ref={input}
        label="Your goal"
        hideLabel
        multiline
        placeholder="Say it in your own words"
        hint={candidates ? undefined : 'Mention anything that hurts, and we will work around it.'}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => void interpret()}
        value={field.value}
        onChangeText={type}
        error={fieldState.error?.message}
        style={candidates && styles.answered}
      />
      {candidates ? (
        <GoalResult candidates={candidates} />
      ) : (
        field.value === '' && <GoalIdeas onPick={type} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', gap: space.sm },
  wide: { flex: 1 },
  answered: { minHeight: 48 },
});
