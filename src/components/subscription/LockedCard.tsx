import { Blank, Card } from '@/components/ui';
import type { PaidFeature } from '@/domain/entitlement/types';
import { openUpgrade } from '@/store/entitlement';

import { FEATURES } from './features';

/** Stands where a paid feature would be. */
export function LockedCard({ feature }: { feature: PaidFeature }) {
  const { icon, title, detail } = FEATURES[feature];
  return (
    <Card style={{ padding: 0 }}>
      <Blank
        icon={icon}
        title={title}
        text={`${detail} Part of the subscription.`}
        action={{ title: 'Unlock', icon: 'lock-open-outline', onPress: () => openUpgrade(feature) }}
      />
    </Card>
  );
}
