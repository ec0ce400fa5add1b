import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectImportPreview } from '../../actions/transfer/importPreviewSlice';
import { ListRow } from '../../components/base/ListRow';
import { PagedListCard } from '../../components/base/PagedListCard';
import { Section } from '../../components/base/Section';
import { SPACING } from '../../components/theme/layout';
import { useAppSelector } from '../common/storeHooks';

export function SkippedRowsSection(): ReactNode {
  const skippedRows = useAppSelector((state) => selectImportPreview(state).skippedRows);
  if (skippedRows.length === 0) return null;
  return (
    <View style={styles.container}>
      <Section title="Skipped">
        <PagedListCard
          items={skippedRows}
          renderItem={({ rowNumber, label, reason }) => (
            <ListRow key={rowNumber} title={label} description={`Row ${rowNumber} · ${reason}`} />
          )}
        />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: SPACING.md } });
