import { RecoveryList } from '@/components/recovery/RecoveryList';
import { useRecoveryLimits } from '@/components/recovery/use-recovery-limits';
import { Page } from '@/components/ui';
import { catalogue } from '@/data/seed';
import { allowedRecovery } from '@/domain/recovery/suggest';

export default function RecoveryRoute() {
  const limits = useRecoveryLimits();
  const items = allowedRecovery(limits, catalogue);
  const ifUnhurt = allowedRecovery({ ...limits, injuries: [] }, catalogue);
  return (
    <Page back title="Recovery" scroll={false}>
      <RecoveryList items={items} ruledOut={ifUnhurt.length - items.length} />
    </Page>
  );
}
