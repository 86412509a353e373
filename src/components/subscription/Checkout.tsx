import { Button, toast, Txt } from '@/components/ui';
import { describeOffer } from '@/domain/entitlement/wording';
import { subscription, useSubscription } from '@/store/entitlement';

async function purchase() {
  if (!(await subscription.purchase())) return;
  const onTrial = subscription.store.getState().access.kind === 'trial';
  toast(onTrial ? 'Your free trial has started' : 'You are subscribed');
}

/** The price and the button that accepts it, always in view together. */
export function Checkout() {
  const offer = useSubscription((state) => state.offer);
  const busy = useSubscription((state) => state.busy);

  if (offer === 'loading') return <Button title="Getting the price" kind="secondary" busy />;
  if (offer === 'failed') {
    return (
      <>
        <Txt variant="small" role="status" centred>
          The store did not give a price. Check your connection.
        </Txt>
        <Button title="Try again" kind="secondary" onPress={subscription.loadOffer} />
      </>
    );
  }
  const { headline, terms, action } = describeOffer(offer);
  return (
    <>
      <Txt variant="strong" centred maxFontSizeMultiplier={1.3}>
        {headline}
      </Txt>
      <Txt variant="caption" tone="muted" centred maxFontSizeMultiplier={1.3}>
        {terms}
      </Txt>
      <Button
        title={action}
        busy={busy === 'purchase'}
        disabled={busy !== null}
        onPress={purchase}
      />
    </>
  );
}
