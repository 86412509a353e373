import { Button, toast } from '@/components/ui';
import { subscription, useSubscription } from '@/store/entitlement';

async function restore() {
  if (await subscription.restore()) toast('Your subscription is restored');
}

export function RestorePurchaseButton({ kind }: { kind: 'quiet' | 'secondary' }) {
  const busy = useSubscription((state) => state.busy);
  return (
    <Button
      title="Restore purchase"
      kind={kind}
      compact
      busy={busy === 'restore'}
      disabled={busy !== null}
      onPress={restore}
    />
  );
}
