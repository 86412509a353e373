import { router } from 'expo-router';

import { NOTHING_SAFE } from '@/components/onboarding/NothingSafe';
import { editSetup } from '@/components/settings/sections';
import { HeroCard, Row, RowGroup } from '@/components/ui';

/** Home while no session is safe to do. */
export function OnHold() {
  return (
    <>
      <HeroCard
        badge="Plan on hold"
        title="Recovery for now"
        detail={NOTHING_SAFE}
        action={{
          title: 'See recovery',
          icon: 'leaf',
          onPress: () => router.navigate('/recovery'),
        }}
      />
      <RowGroup>
        <Row
          icon="bandage-outline"
          title="Update your injuries"
          onPress={() => editSetup('injuries')}
        />
        <Row icon="barbell-outline" title="Add equipment" onPress={() => editSetup('equipment')} />
      </RowGroup>
    </>
  );
}
