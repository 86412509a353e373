import { RowGroup } from '@/components/ui';
import { useHasUnreadable } from '@/store/data';

import { DeleteRow, ExportRow, RawCopyRow, RestoreRow } from './rows';

export function DataSection() {
  const hasUnreadable = useHasUnreadable();
  return (
    <RowGroup title="Your data">
      <ExportRow />
      <RestoreRow />
      {hasUnreadable && <RawCopyRow />}
      <DeleteRow />
    </RowGroup>
  );
}
