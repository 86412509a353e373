import { useState } from 'react';

import { Button, ConfirmSheet, FieldError, IconTile, Page, PageTitle } from '@/components/ui';
import type { Fault } from '@/data/local/codec';
import { startAgain } from '@/store/data';
import { loadTraining } from '@/store/training';
import { saveRawCopy } from '@/store/transfer';

import { DeleteSheet } from './DeleteSheet';
import { RestoreButton } from './RestoreButton';
import { useTask } from './use-task';

const CAUSES: Record<Fault, string> = {
  damaged: 'The saved record is damaged. It is kept as it is. An export can bring your plan back.',
  newer: 'A newer version of the app saved it. It is kept as it is: update the app to open it.',
  unavailable: 'The storage on this device did not answer. Try again, or restart the device.',
};

export function UnreadablePage({ fault }: { fault: Fault }) {
  const [sheet, setSheet] = useState<'startAgain' | 'delete' | null>(null);
  const [retried, setRetried] = useState(false);
  const loading = useTask();
  const copying = useTask();
  const starting = useTask();
  const close = () => setSheet(null);

  return (
    <Page>
      <IconTile name="warning-outline" tint="caution" size={56} />
      <PageTitle title="Your plan could not be opened" subtitle={CAUSES[fault]} />
      <Button
        title="Try again"
        busy={loading.busy}
        onPress={() => loading.run(() => loadTraining().then(() => setRetried(true)))}
      />
      {retried && !loading.busy && <FieldError message="It still cannot be opened." />}
      <RestoreButton kind="secondary" />
      <Button
        title="Save a raw copy"
        kind="secondary"
        busy={copying.busy}
        onPress={() => copying.run(saveRawCopy)}
      />
      {copying.failed && <FieldError message="The copy could not be made. Try again." />}
      <Button
        title="Start again"
        kind="quiet"
        busy={starting.busy}
        onPress={() => setSheet('startAgain')}
      />
      {starting.failed && (
        <FieldError message="The record could not be set aside, so nothing was changed. Free some space and try again, or delete all data." />
      )}
      <Button title="Delete all data" kind="quiet" onPress={() => setSheet('delete')} />
      <ConfirmSheet
        visible={sheet === 'startAgain'}
        onClose={close}
        title="Start again?"
        message="You set up a new plan, and enter any injuries again. Earlier blocks and coach messages stay, and the unreadable record is kept aside."
        confirm="Set up a new plan"
        onConfirm={() => {
          close();
          starting.run(startAgain);
        }}
      />
      {sheet === 'delete' && <DeleteSheet onClose={close} />}
    </Page>
  );
}
