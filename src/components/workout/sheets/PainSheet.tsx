import { useState, type ReactNode } from 'react';
import { Controller, useForm, useFormState, useWatch, type Control } from 'react-hook-form';

import { ChangeList } from '@/components/review/ChangeList';
import { InjuryQuestion } from '@/components/review/InjuryQuestion';
import {
  Button,
  Card,
  Chip,
  ChipGroup,
  FieldError,
  Notice,
  ScalePicker,
  Sheet,
  Txt,
} from '@/components/ui';
import { catalogue } from '@/data/seed';
import { AREA_LABELS } from '@/domain/catalogue/labels';
import { AREAS, type Area } from '@/domain/catalogue/vocabulary';
import { capitalise } from '@/domain/common/words';
import { EMERGENCY_SIGNS, mayBeEmergency, PAIN_ADVICE } from '@/domain/safety/advice';
import { SEVERITY } from '@/domain/safety/limits';
import { reportPain, type Pain } from '@/domain/safety/pain';
import type { ChangeLog } from '@/domain/training/types';
import { finishWorkout } from '@/domain/workout/lifecycle';
import { act, useTrainingStore } from '@/store/training';

import { Announce } from '../feedback';
import { GuardedButtons } from './GuardedButtons';

interface Props {
  /** What may have hurt, likeliest first: between exercises there are two. */
  exerciseIds: string[];
  /** For a workout that has just finished. */
  sessionId?: string;
  onClose: () => void;
}

/** The emergency signs are always here, and lead when the area is the chest. */
function WithEmergencySigns({ area, children }: { area?: Area; children: ReactNode }) {
  const leads = mayBeEmergency(area);
  return (
    <>
      {leads && (
        <Notice
          role="alert"
          tint="accent"
          icon="warning"
          title="Chest pain can be an emergency"
          text={EMERGENCY_SIGNS}
        />
      )}
      {children}
      {!leads && (
        <Txt variant="small" tone="muted">
          {EMERGENCY_SIGNS}
        </Txt>
      )}
    </>
  );
}

function Questions({ control, exerciseIds }: { control: Control<Pain>; exerciseIds: string[] }) {
  return (
    <>
      <Txt variant="subheading">Where does it hurt?</Txt>
      <Controller
        control={control}
        name="area"
        rules={{ required: 'Pick where it hurts.' }}
        render={({ field }) => (
          <ChipGroup label="Where does it hurt?" role="radiogroup">
            {AREAS.map((area) => (
              <Chip
                key={area}
                role="radio"
                title={capitalise(AREA_LABELS[area])}
                selected={area === field.value}
                onPress={() => field.onChange(area)}
              />
            ))}
          </ChipGroup>
        )}
      />
      <Txt variant="subheading">How strong is it?</Txt>
      <Controller
        control={control}
        name="severity"
        rules={{ required: 'Pick how strong it is, from 1 to 5.' }}
        render={({ field }) => (
          <ScalePicker
            label="How strong is it?"
            low="Mild"
            high="Severe"
            value={field.value ?? null}
            onChange={field.onChange}
          />
        )}
      />
      {exerciseIds.length > 1 && (
        <>
          <Txt variant="subheading">During which exercise?</Txt>
          <Controller
            control={control}
            name="exerciseId"
            render={({ field }) => (
              <ChipGroup label="During which exercise?" role="radiogroup">
                {exerciseIds.map((id) => (
                  <Chip
                    key={id}
                    role="radio"
                    title={catalogue.exercise(id).name}
                    selected={id === field.value}
                    onPress={() => field.onChange(id)}
                  />
                ))}
              </ChipGroup>
            )}
          />
        </>
      )}
    </>
  );
}

function Advice({ pain }: { pain: Pain }) {
  const ended = `${catalogue.exercise(pain.exerciseId).name} is over for today, and your report is saved.`;

  return (
    <>
      <Announce text={PAIN_ADVICE} />
      <Notice tint="caution" icon="medkit" title={PAIN_ADVICE} text={ended} />
      <InjuryQuestion />
    </>
  );
}

function WaysOn({ pain, onClose }: { pain: Pain; onClose: () => void }) {
  const running = useTrainingStore((state) => Boolean(state.training?.workout));
  if (!running) return <Button title="Finish for today" onPress={onClose} />;

  const end = {
    title: 'End workout',
    onPress: () => {
      act(finishWorkout);
      onClose();
    },
  };
  const goOn = { title: 'Go on to other exercises', onPress: onClose };
  const serious = pain.severity >= SEVERITY.endsWorkout || mayBeEmergency(pain.area);
  return (
    <>
      <Button {...(serious ? end : goOn)} />
      <Button {...(serious ? goOn : end)} kind="quiet" />
    </>
  );
}

/** Asks where and how strong, then says to stop. It stays open if the report ended the workout. */
export function PainSheet({ exerciseIds, sessionId, onClose }: Props) {
  const { control, handleSubmit } = useForm<Pain>({
    defaultValues: { exerciseId: exerciseIds[0] },
  });
  const { errors } = useFormState({ control });
  const area = useWatch({ control, name: 'area' });
  const [saved, setSaved] = useState<{ pain: Pain; changes: ChangeLog[] } | null>(null);
  const save = handleSubmit((pain) =>
    setSaved({ pain, changes: act(reportPain({ ...pain, sessionId })) }),
  );

  const footer = saved ? (
    <GuardedButtons>
      <WaysOn pain={saved.pain} onClose={onClose} />
    </GuardedButtons>
  ) : (
    <>
      <FieldError message={(errors.area ?? errors.severity)?.message} />
      <Button title="Report pain and stop" onPress={save} />
    </>
  );

  return (
    <Sheet
      visible
      ground="navy"
      title={saved ? 'Stop and rest' : 'Pain'}
      onClose={onClose}
      footer={footer}
    >
      <WithEmergencySigns area={area}>
        {saved ? (
          <Advice pain={saved.pain} />
        ) : (
          <Questions control={control} exerciseIds={exerciseIds} />
        )}
      </WithEmergencySigns>
      {saved && saved.changes.length > 0 && (
        <Card title="What changed, and why">
          <ChangeList changes={saved.changes} />
        </Card>
      )}
    </Sheet>
  );
}
