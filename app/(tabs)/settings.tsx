import { useState } from 'react';

import { DataSection } from '@/components/data';
import { RestTimerSection } from '@/components/rest-timer/RestTimerSection';
import { About } from '@/components/settings/About';
import { editSetup, SECTIONS } from '@/components/settings/sections';
import { SubscriptionSection } from '@/components/subscription';
import { NextFrame, Page, Row, RowGroup } from '@/components/ui';
import { PlatesSheet } from '@/components/workout/PlatesSheet';
import { useTraining } from '@/hooks/use-training';
import { answersFrom } from '@/store/setup-answers';

export default function SettingsScreen() {
  const { profile } = useTraining();
  const [editingPlates, setEditingPlates] = useState(false);
  const answers = answersFrom(profile);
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
      <NextFrame>
        <RestTimerSection />
        <SubscriptionSection />
        <DataSection />
        <About />
        <PlatesSheet visible={editingPlates} onClose={() => setEditingPlates(false)} />
      </NextFrame>
    </Page>
  );
}
