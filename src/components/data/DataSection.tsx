import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { Notice, Row, RowGroup } from '@/components/ui';
import { storageHealth } from '@/data/local/save-queue';
import { repository } from '@/data/repositories';
import { counted } from '@/domain/common/words';
import { exportData, saveRawCopy } from '@/store/transfer';
import { colors } from '@/theme';

import { DeleteSheet } from './DeleteSheet';
import { Restore } from './Restore';
import { useTask } from './use-task';

const spinnerIf = (busy: boolean) => busy && <ActivityIndicator aria-hidden color={colors.muted} />;

export function DataSection() {
  const [deleting, setDeleting] = useState(false);
  const [leftOut, setLeftOut] = useState(0);
  const [hasAside, setHasAside] = useState(false);
  const metUnreadable = useStore(storageHealth, (health) => health.unreadable !== 'none');
  const exporting = useTask();
  const copying = useTask();

  useEffect(() => {
    repository.hasAside().then(setHasAside, () => setHasAside(true));
  }, []);

  return (
    <>
      <RowGroup title="Your data">
        <Row
          icon="share-outline"
          tint="neutral"
          title="Export data"
          detail="It lives only on this device. Keep a copy as a JSON file."
          trailing={spinnerIf(exporting.busy)}
          disabled={exporting.busy}
          onPress={() => exporting.run(() => exportData().then(setLeftOut))}
        />
        <Restore>
          {(start, busy) => (
            <Row
              icon="download-outline"
              tint="neutral"
              title="Restore from a file"
              detail="Bring back an export, from this phone or another."
              trailing={spinnerIf(busy)}
              disabled={busy}
              onPress={start}
            />
          )}
        </Restore>
        {(hasAside || metUnreadable || leftOut > 0) && (
          <Row
            icon="medkit-outline"
            tint="caution"
            title="Save a raw copy"
            detail="Includes the records that could not be read."
            trailing={spinnerIf(copying.busy)}
            disabled={copying.busy}
            onPress={() => copying.run(saveRawCopy)}
          />
        )}
        <Row icon="trash-outline" title="Delete all data" onPress={() => setDeleting(true)} />
      </RowGroup>
      {(exporting.failed || copying.failed) && (
        <Notice
          role="alert"
          tint="caution"
          icon="warning"
          text="The file could not be made. The device may be full: free some space, then try again."
        />
      )}
      {leftOut > 0 && (
        <Notice
          role="alert"
          tint="caution"
          icon="warning"
          text={`The export leaves out ${counted(leftOut, 'older record')} that could not be read. Everything else is in it.`}
        />
      )}
      {deleting && <DeleteSheet onClose={() => setDeleting(false)} />}
    </>
  );
}
