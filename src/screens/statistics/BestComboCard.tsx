import type { ReactNode } from 'react';

import { selectLocale } from '../../actions/device/deviceSlice';
import { HeroCard } from '../../components/artwork/HeroCard';
import { AppText } from '../../components/base/AppText';
import { Column, Row } from '../../components/base/Stack';
import { TrendChart } from '../../components/charts/TrendChart';
import { useColors } from '../../components/theme/useColors';
import { getComboTitle } from '../../utils/domain/combo';
import type { Statistics } from '../../utils/domain/computeStatistics';
import { formatShortDate } from '../../utils/format/dates';
import { roundHalfUp } from '../../utils/math';
import { useAppSelector } from '../common/storeHooks';

export function BestComboCard({
  statistics: { best, dates },
}: {
  statistics: Statistics;
}): ReactNode {
  const colors = useColors();
  const locale = useAppSelector(selectLocale);

  if (!best) {
    return (
      <HeroCard>
        <AppText variant="title" color="onHero">
          No scores yet
        </AppText>
        <AppText color="onHeroMuted">
          Inkvane records a score for each inked pen on every day that it gets the weather.
        </AppText>
      </HeroCard>
    );
  }

  const flows = best.dailyFlows.filter((flow) => flow !== undefined);
  const axisIndexes = [0, Math.floor(dates.length / 2), dates.length - 1];
  const axisDates = dates.filter((_date, index) => axisIndexes.includes(index));
  return (
    <HeroCard>
      <Row gap="md" accessible>
        <Column isFlexible>
          <AppText variant="caption" color="onHeroMuted">
            Best on average
          </AppText>
          <AppText variant="title" color="onHero" maxFontSizeMultiplier={1.5}>
            {getComboTitle(best.combo)}
          </AppText>
          <AppText
            variant="caption"
            color="onHeroMuted"
          >{`Scored on ${best.dayCount} of ${dates.length} days`}</AppText>
          {best.dayCount === 1 && (
            <AppText variant="caption" color="onHeroMuted">
              The line grows each day that you open Inkvane.
            </AppText>
          )}
        </Column>
        <AppText variant="figureLarge" color="onHero" maxFontSizeMultiplier={1.3}>
          {roundHalfUp(best.meanFlow)}
        </AppText>
      </Row>
      <TrendChart
        isOnHero
        values={best.dailyFlows}
        axisLabels={axisDates.map((date) => formatShortDate(date, locale))}
        lineColor={colors.onHeroAccent}
        accessibilityLabel={`Daily scores ranged from ${Math.min(...flows)} to ${Math.max(...flows)}. The latest was ${flows.at(-1)}`}
      />
    </HeroCard>
  );
}
