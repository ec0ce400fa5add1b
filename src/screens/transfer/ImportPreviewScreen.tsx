import { type ReactNode, useEffect, useState } from 'react';

import {
  importPreviewClosed,
  selectImportPreview,
} from '../../actions/transfer/importPreviewSlice';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenList } from '../../components/layout/ScreenList';
import { formatCount } from '../../utils/format/formatCount';
import { DiscardGuard } from '../common/DiscardGuard';
import { NavigationHeader } from '../common/NavigationHeader';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';
import { ImportFooter } from './ImportFooter';
import { ImportPreviewHeader } from './ImportPreviewHeader';
import { ImportRowCard } from './ImportRowCard';
import { SkippedRowsSection } from './SkippedRowsSection';
import { TransferDone } from './TransferDone';

export function ImportPreviewScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { rows, hasChanges } = useAppSelector(selectImportPreview);
  const [importedCount, setImportedCount] = useState<number>();

  useEffect(() => {
    return () => void dispatch(importPreviewClosed());
  }, [dispatch]);

  if (importedCount !== undefined) {
    return (
      <TransferDone
        title={`${formatCount(importedCount, 'combo')} imported`}
        message="You can change any detail later by editing the combo."
      />
    );
  }
  return (
    <ScreenFrame
      header={<NavigationHeader isModal title="Check the import" />}
      footer={rows.length > 0 && <ImportFooter onImported={setImportedCount} />}
    >
      <ScreenList
        data={rows}
        renderItem={({ item }) => <ImportRowCard {...item} />}
        keyExtractor={(row) => String(row.draft.rowNumber)}
        ListHeaderComponent={ImportPreviewHeader}
        ListEmptyComponent={
          <EmptyState
            icon="file-check-outline"
            title="Nothing new to import"
            message="This file has no inked pen that isn’t in your collection already."
          />
        }
        ListFooterComponent={SkippedRowsSection}
      />
      <DiscardGuard hasChanges={hasChanges} />
    </ScreenFrame>
  );
}
