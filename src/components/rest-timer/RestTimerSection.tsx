import { useFocusEffect } from 'expo-router';
import { useState } from 'react';
import { AppState } from 'react-native';

import { Row, RowGroup } from '@/components/ui';
import { restTimer } from '@/services/rest-timer';
import type { RestObstacle } from '@/services/rest-timer/types';

const REMEDIES = {
  notificationsOff: {
    title: 'Show rest on the lock screen',
    detail: "Allow notifications in your phone's settings.",
  },
  alertMayBeLate: {
    title: 'Get the rest alert on time',
    detail: 'Allow "Alarms and reminders", or it can come late when the phone is locked.',
  },
};

/** Leads to the phone setting that holds the rest timer back. Shows nothing when all is well. */
export function RestTimerSection() {
  const [obstacle, setObstacle] = useState<RestObstacle | null>(null);

  useFocusEffect(() => {
    const look = () => void restTimer.findObstacle().then(setObstacle);
    look();
    const onReturn = AppState.addEventListener('change', look);
    return () => onReturn.remove();
  });

  if (!obstacle) return null;
  return (
    <RowGroup title="Rest timer">
      <Row
        {...REMEDIES[obstacle]}
        icon="timer-outline"
        tint="caution"
        onPress={() => void restTimer.openSettingsFor(obstacle)}
      />
    </RowGroup>
  );
}
