import { Button } from '@/components/ui';

import { Restore } from './Restore';

export function RestoreButton() {
  return (
    <Restore>
      {(start, busy) => (
        <Button title="Restore from a file" kind="quiet" busy={busy} onPress={start} />
      )}
    </Restore>
  );
}
