import type { ReactNode } from 'react';

import { AppText } from '../../components/base/AppText';
import { ListRow } from '../../components/base/ListRow';
import { Row } from '../../components/base/Stack';
import { InkDrop } from '../../components/combo/InkDrop';
import { useIsCompact } from '../../components/theme/useIsCompact';
import { type Combo, getComboTitle } from '../../utils/domain/combo';
import { useAppNavigation } from '../common/navigation';

interface Props {
  combo: Combo;
  label: string;
  figure: string | number;
  remark?: string;
}

export function ComboFigureRow({ combo, label, figure, remark }: Props): ReactNode {
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  const title = getComboTitle(combo);
  return (
    <ListRow
      leading={<InkDrop inkColor={combo.inkColor} />}
      title={title}
      description={[isCompact && label, remark].filter(Boolean).join(' · ')}
      accessibilityLabel={[`${title}: ${label} ${figure}`, remark].filter(Boolean).join(', ')}
      trailing={
        <Row gap="sm">
          {!isCompact && (
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
          )}
          <AppText variant="bodyStrong" isNumeric>
            {figure}
          </AppText>
        </Row>
      }
      onPress={() => navigation.navigate('ComboDetail', { comboId: combo.id })}
    />
  );
}
