import { Button } from '@/components/ui';

import { Restore } from './Restore';

export function RestoreButton({ kind = 'quiet' }: { kind?: 'quiet' | 'secondary' }) {
  return (
    <Restore>
      {(start, busy) => (
        <Button title="Restore from a file" kind={kind} busy={busy} onPress={start} />
      )}
    </Restore>
  );
}
