import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { PagedListCard } from '../../components/base/PagedListCard';
import { Section } from '../../components/base/Section';
import { Row } from '../../components/base/Stack';
import { CountChart } from '../../components/charts/CountChart';
import type { Statistics } from '../../utils/domain/computeStatistics';
import { formatCount } from '../../utils/format/formatCount';
import { INK_TYPE_LABELS, RISK_AXIS_LABELS } from '../../utils/format/labels';
import { BestComboCard } from './BestComboCard';
import { ComboFigureRow } from './ComboFigureRow';

export function StatisticsSections({ statistics }: { statistics: Statistics }): ReactNode {
  const { averages, best, mostUsed, leastUsed, inkTypeCounts, nibCounts } = statistics;
  return (
    <>
      <BestComboCard statistics={statistics} />
      {best && (
        <Section
          title="Biggest risk for each combo"
          footnote={`Averaged over ${formatCount(best.dayCount, 'day')}, unless noted.`}
        >
          <PagedListCard
            items={averages}
            renderItem={({ combo, dayCount, worstAxis, worstAxisMean }) => (
              <ComboFigureRow
                key={combo.id}
                combo={combo}
                label={RISK_AXIS_LABELS[worstAxis]}
                figure={worstAxisMean}
                remark={
                  dayCount === best.dayCount ? undefined : `Over ${formatCount(dayCount, 'day')}`
                }
              />
            )}
          />
        </Section>
      )}
      <Section title="Your writing">
        <ListCard>
          {mostUsed ? (
            <ComboFigureRow
              combo={mostUsed.value}
              label="Most used"
              figure={formatCount(mostUsed.count, 'day')}
            />
          ) : (
            <ListRow
              icon="draw"
              title="No uses logged yet"
              description="Tap “Wrote today” on a combo to find your most and least used pens."
            />
          )}
          {leastUsed && (
            <ComboFigureRow
              combo={leastUsed.value}
              label="Least used"
              figure={formatCount(leastUsed.count, 'day')}
            />
          )}
        </ListCard>
      </Section>
      <Section title="Your collection">
        <Row gap="md" style={styles.charts}>
          <CountChart
            title="Ink types"
            counts={inkTypeCounts.map(({ value, count }) => ({
              label: INK_TYPE_LABELS[value],
              count,
            }))}
          />
          <CountChart
            title="Nib sizes"
            counts={nibCounts.map(({ value, count }) => ({ label: value, count }))}
          />
        </Row>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ charts: { flexWrap: 'wrap', alignItems: 'stretch' } });
