import type { ReactNode } from 'react';

import { selectEnvironment } from '../../actions/settings/settingsSlice';
import { selectForecastWeek, selectLocationDate } from '../../actions/weather/weatherSelectors';
import { selectIsWeatherLoading } from '../../actions/weather/weatherSlice';
import { refreshWeather } from '../../actions/weather/weatherThunks';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { ListCard } from '../../components/base/ListCard';
import { Column } from '../../components/base/Stack';
import { TrendChart } from '../../components/charts/TrendChart';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useInkColor } from '../../components/theme/useInkColor';
import type { Combo } from '../../utils/domain/combo';
import { formatShortWeekday, formatWeekday } from '../../utils/format/dates';
import { formatForecastHeadline } from '../../utils/format/formatForecastHeadline';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';
import { WeatherAttribution } from '../common/WeatherAttribution';
import { WeatherBanner } from '../common/WeatherBanner';
import { ForecastRow } from './ForecastRow';

export function ForecastWeek({ combo }: { combo: Combo }): ReactNode {
  const dispatch = useAppDispatch();
  const entries = useAppSelector((state) => selectForecastWeek(state, combo));
  const today = useAppSelector(selectLocationDate);
  const environment = useAppSelector(selectEnvironment);
  const isLoading = useAppSelector(selectIsWeatherLoading);
  const lineColor = useInkColor(combo.inkColor);
  const days = entries.flatMap((entry) => entry.day ?? []);

  if (days.length === 0) {
    return (
      <EmptyState
        icon="weather-cloudy-clock"
        title="No forecast yet"
        message="Inkvane has no weather for this week. Check your connection, then try again."
      >
        <Button label="Retry" isBusy={isLoading} onPress={() => dispatch(refreshWeather('user'))} />
      </EmptyState>
    );
  }

  const scale = {
    minC: Math.min(...days.map((day) => day.tempMinC)),
    maxC: Math.max(...days.map((day) => day.tempMaxC)),
  };
  const spokenScores = days.map((day) => `${formatWeekday(day.date)} ${day.score.flow}`);
  return (
    <>
      <WeatherBanner />
      <Card>
        <AppText role="heading" variant="subtitle">
          {formatForecastHeadline(days, today)}
        </AppText>
        <TrendChart
          values={entries.map((entry) => entry.day?.score.flow)}
          axisLabels={entries.map((entry) => formatShortWeekday(entry.date))}
          lineColor={lineColor}
          accessibilityLabel={`Daily scores: ${spokenScores.join(', ')}`}
        />
      </Card>
      <ListCard>
        {entries.map((entry) => (
          <ForecastRow
            key={entry.date}
            entry={entry}
            isToday={entry.date === today}
            inkColor={combo.inkColor}
            scale={scale}
          />
        ))}
      </ListCard>
      <Column>
        <AppText variant="small" color="textMuted" isCentered>
          {environment === 'indoors' ? 'Daily averages, estimated for indoors.' : 'Daily averages.'}{' '}
          The score right now can differ.
        </AppText>
        <WeatherAttribution />
      </Column>
    </>
  );
}
