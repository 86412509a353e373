import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';

import { ToastHost } from '@/components/ui';
import { fontFiles } from '@/theme/font-files';

export default function RootLayout() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  if (!fontsLoaded && !fontError) return null;
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <ToastHost />
    </>
  );
}
