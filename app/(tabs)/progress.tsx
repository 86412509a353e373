import { ProgressCharts } from '@/components/progress/ProgressCharts';
import { LockedCard } from '@/components/subscription';
import { Page } from '@/components/ui';
import { useHasAccess } from '@/store/entitlement';

export default function ProgressRoute() {
  const hasAccess = useHasAccess();
  return (
    <Page title="Progress" inTabs>
      {hasAccess ? <ProgressCharts /> : <LockedCard feature="progress" />}
    </Page>
  );
}
