import { useState } from 'react';

import { DataSection } from '@/components/data';
import { RestTimerSection } from '@/components/rest-timer/RestTimerSection';
import { About } from '@/components/settings/About';
import { editSetup, SECTIONS } from '@/components/settings/sections';
import { SubscriptionSection } from '@/components/subscription';
import { Page, Row, RowGroup } from '@/components/ui';
import { PlatesSheet } from '@/components/workout/PlatesSheet';
import { answersFrom } from '@/store/setup-answers';
import { useTraining } from '@/store/training';

export default function SettingsScreen() {
  const answers = answersFrom(useTraining().profile);
  const [editingPlates, setEditingPlates] = useState(false);
  return (
    <Page inTabs title="Settings">
      <RowGroup title="Training">
        {SECTIONS.map(({ id, title, icon, summary }) => (
          <Row
            key={id}
            icon={icon}
            title={title}
            detail={summary(answers)}
            onPress={() => editSetup(id)}
          />
        ))}
        {answers.equipment.includes('barbell') && (
          <Row
            icon="disc-outline"
            title="Plates I have"
            detail="For loading the bar"
            onPress={() => setEditingPlates(true)}
          />
        )}
      </RowGroup>
      <RestTimerSection />
      <SubscriptionSection />
      <DataSection />
      <About />
      <PlatesSheet visible={editingPlates} onClose={() => setEditingPlates(false)} />
    </Page>
  );
}
