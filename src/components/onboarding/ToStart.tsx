import { router, useFocusEffect } from 'expo-router';

import { useTrainingStore } from '@/store/training';

/** Home, or Welcome while there is no plan. */
const goToStart = () =>
  router.dismissTo(useTrainingStore.getState().training ? '/' : '/onboarding');

export const stepBack = () => (router.canGoBack() ? router.back() : goToStart());

/** Stands in for a page that has nothing to show, and leaves it. */
export function ToStart() {
  useFocusEffect(goToStart);
  return null;
}
