import { useFocusEffect } from 'expo-router';

import { goToStart } from '@/components/ui';

/** Stands in for a page that has nothing to show, and leaves it. */
export function ToStart() {
  useFocusEffect(goToStart);
  return null;
}
