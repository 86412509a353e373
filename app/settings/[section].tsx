import { Redirect, useLocalSearchParams } from 'expo-router';

import { SectionEditor } from '@/components/settings/SectionEditor';
import { SECTIONS } from '@/components/settings/sections';

export default function SettingsSectionScreen() {
  const params = useLocalSearchParams<{ section: string }>();
  const section = SECTIONS.find(({ id }) => id === params.section);
  return section ? (
    <SectionEditor key={section.id} section={section} />
  ) : (
    <Redirect href="/settings" />
  );
}
