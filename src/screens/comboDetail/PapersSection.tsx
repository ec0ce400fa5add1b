import type { ReactNode } from 'react';

import { selectOwnedPaperBrands } from '../../actions/combos/comboSelectors';
import { updateCombo } from '../../actions/combos/comboThunks';
import { selectIsPro } from '../../actions/settings/settingsSlice';
import { AppText } from '../../components/base/AppText';
import { Chip } from '../../components/base/Chip';
import { ListRow } from '../../components/base/ListRow';
import { PagedListCard } from '../../components/base/PagedListCard';
import { Section } from '../../components/base/Section';
import { Row } from '../../components/base/Stack';
import { useIsCompact } from '../../components/theme/useIsCompact';
import { findPaperBrand } from '../../utils/domain/paperBrands';
import { formatPaper } from '../../utils/format/labels';
import { comparePapers, getPaperId, type PaperScore } from '../../utils/scoring/comparePapers';
import { useAppNavigation } from '../common/navigation';
import { useAppSelector } from '../common/storeHooks';
import { useRunAction } from '../common/useRunAction';
import type { ScoredComboProps } from './ScoredComboProps';

export function PapersSection({ combo, score, conditions }: ScoredComboProps): ReactNode {
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const isCompact = useIsCompact();
  const isPro = useAppSelector(selectIsPro);
  const ownedBrands = useAppSelector(selectOwnedPaperBrands);
  const brands = ownedBrands.filter((brand) => isPro || brand.id === combo.paperBrandId);
  const lockedBrand = isPro ? undefined : findPaperBrand(combo.paperBrandId);

  function renderPaper({ paper, flow, isCurrent }: PaperScore): ReactNode {
    const gain = flow - score.flow;
    return (
      <ListRow
        key={getPaperId(paper)}
        role="radio"
        isChecked={isCurrent}
        icon={isCurrent ? 'radiobox-marked' : 'radiobox-blank'}
        title={formatPaper(paper)}
        accessibilityLabel={`${formatPaper(paper)}, score ${flow}`}
        trailing={
          <Row gap="sm">
            {gain > 0 && !isCompact && <Chip tone="positive" label={`+${gain}`} />}
            <AppText variant="bodyStrong" isNumeric>
              {flow}
            </AppText>
          </Row>
        }
        onPress={() => runAction(updateCombo(combo.id, paper))}
      />
    );
  }

  return (
    <Section
      title="Try another paper"
      footnote={lockedBrand && `If you switch, going back to ${lockedBrand.name} needs Pro.`}
    >
      <PagedListCard items={comparePapers(combo, brands, conditions)} renderItem={renderPaper}>
        {!isPro && (
          <ListRow
            icon="lock-outline"
            title="Your paper, by brand"
            indicator="chevron"
            onPress={() => navigation.navigate('Upgrade', { feature: 'brandPapers' })}
          />
        )}
      </PagedListCard>
    </Section>
  );
}
