import { catalogue } from '@/data/seed';
import { answerOffer, openOffers } from '@/domain/progression/offers';
import { formatLoad } from '@/domain/weight/units';
import { act, useTraining } from '@/store/training';

import { YesOrNo } from './YesOrNo';

/** Asks about each next weight that is more than 5% up. */
export function OfferCards() {
  const training = useTraining();
  const { units } = training.profile;
  return openOffers(training, catalogue).map(({ exercise, from, to }) => (
    <YesOrNo
      key={exercise.id}
      title={`${exercise.name}: try ${formatLoad(to, units, exercise)}?`}
      text={`You are ready for more than ${formatLoad(from, units, exercise)}. The next weight is a bigger step than the plan takes by itself, so it is your call. Reps would start again from the bottom of the range.`}
      yes="Move up"
      no="Stay here"
      subject={exercise.name}
      onAnswer={(accept) => act(answerOffer(exercise.id, accept))}
    />
  ));
}
