import type { ReactNode } from 'react';

import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { ListRow } from '../../components/base/ListRow';
import { Column, Row } from '../../components/base/Stack';
import { InkDrop } from '../../components/combo/InkDrop';
import { type Combo, getComboTitle } from '../../utils/domain/combo';
import { formatComboSubtitle } from '../../utils/format/labels';

interface Props {
  combo: Combo;
  onOpen: (combo: Combo) => void;
  onRefill: (combo: Combo) => void;
}

export function PutAwayRow({ combo, onOpen, onRefill }: Props): ReactNode {
  const title = getComboTitle(combo);
  return (
    <Card hasPadding={false}>
      <Row>
        <Column isFlexible>
          <ListRow
            leading={<InkDrop inkColor={combo.inkColor} />}
            title={title}
            description={formatComboSubtitle(combo)}
            onPress={() => onOpen(combo)}
          />
        </Column>
        <Button
          variant="text"
          label="Ink again"
          accessibilityLabel={`Ink again: ${title}`}
          onPress={() => onRefill(combo)}
        />
      </Row>
    </Card>
  );
}
