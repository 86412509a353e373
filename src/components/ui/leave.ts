import { router } from 'expo-router';

import { useTrainingStore } from '@/store/training';

/** Home, or Welcome while there is no plan. */
export const goToStart = () =>
  router.dismissTo(useTrainingStore.getState().training ? '/' : '/onboarding');

/** Works from a page that was opened directly, too. */
export const goBack = () => (router.canGoBack() ? router.back() : goToStart());
