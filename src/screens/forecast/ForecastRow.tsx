import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { selectLocale } from '../../actions/device/deviceSlice';
import { selectUnit } from '../../actions/settings/settingsSlice';
import { AppText } from '../../components/base/AppText';
import { Icon } from '../../components/base/Icon';
import { Column, Row } from '../../components/base/Stack';
import { RangeBar } from '../../components/charts/RangeBar';
import { ScoreRing } from '../../components/score/ScoreRing';
import { SPACING } from '../../components/theme/layout';
import { useFontScale } from '../../components/theme/useFontScale';
import type { TemperatureUnit } from '../../utils/domain/settings';
import { formatLongDate, formatShortDate, formatShortWeekday } from '../../utils/format/dates';
import { RISK_AXIS_LABELS } from '../../utils/format/labels';
import { formatDegrees, formatHumidity, formatTemperature } from '../../utils/format/measurements';
import { getRangeFraction } from '../../utils/math';
import type { ForecastEntry, ScoredDay } from '../../utils/scoring/scoreForecastWeek';
import { useAppSelector } from '../common/storeHooks';

interface Props {
  entry: ForecastEntry;
  isToday: boolean;
  inkColor: string;
  /** The week's lowest and highest temperatures, so that all range bars share one scale. */
  scale: { minC: number; maxC: number };
}

function formatHighRisk({ highRiskAxis, score }: ScoredDay): string | undefined {
  return highRiskAxis && `${RISK_AXIS_LABELS[highRiskAxis]} ${score[highRiskAxis]}`;
}

function formatDaySummary(day: ScoredDay, unit: TemperatureUnit): string {
  const parts = [
    `score ${day.score.flow}`,
    `humidity ${formatHumidity(day.conditions.rhPct)}`,
    `${formatTemperature(day.tempMinC, unit)} to ${formatTemperature(day.tempMaxC, unit)}`,
    formatHighRisk(day),
  ];
  return parts.filter(Boolean).join(', ');
}

export function ForecastRow({ entry: { date, day }, isToday, inkColor, scale }: Props): ReactNode {
  const locale = useAppSelector(selectLocale);
  const unit = useAppSelector(selectUnit);
  const fontScale = useFontScale();
  const degreesStyle = { minWidth: 30 * fontScale };

  return (
    <Row
      gap="sm"
      accessible
      aria-label={`${formatLongDate(date, locale)}: ${day ? formatDaySummary(day, unit) : 'no forecast'}`}
      style={styles.row}
    >
      <Column style={{ minWidth: 48 * fontScale }}>
        <AppText variant="bodyStrong">{isToday ? 'Today' : formatShortWeekday(date)}</AppText>
        <AppText variant="caption" color="textMuted">
          {formatShortDate(date, locale)}
        </AppText>
      </Column>
      {day ? (
        <Column isFlexible gap="xxs">
          <Row style={styles.readings}>
            <Row style={{ minWidth: 48 * fontScale }}>
              <Icon name="water-outline" size={14} color="textMuted" />
              <AppText variant="caption" color="textMuted" isNumeric>
                {formatHumidity(day.conditions.rhPct)}
              </AppText>
            </Row>
            <Row gap="xs" style={[styles.temperatures, { flexBasis: 110 * fontScale }]}>
              <AppText
                variant="caption"
                color="textMuted"
                isNumeric
                style={[styles.minimum, degreesStyle]}
              >
                {formatDegrees(day.tempMinC, unit)}
              </AppText>
              <Column isFlexible>
                <RangeBar
                  color="gold"
                  start={getRangeFraction(day.tempMinC, scale.minC, scale.maxC)}
                  end={getRangeFraction(day.tempMaxC, scale.minC, scale.maxC)}
                />
              </Column>
              <AppText variant="captionStrong" isNumeric style={degreesStyle}>
                {formatDegrees(day.tempMaxC, unit)}
              </AppText>
            </Row>
          </Row>
          {day.highRiskAxis && (
            <Row gap="xxs">
              <Icon name="alert-outline" size={13} color="caution" />
              <AppText variant="small" color="caution" style={styles.flexible}>
                {formatHighRisk(day)}
              </AppText>
            </Row>
          )}
        </Column>
      ) : (
        <AppText variant="caption" color="textMuted" style={styles.flexible}>
          No forecast for this day
        </AppText>
      )}
      <ScoreRing isLabeledByParent size="small" flow={day?.score.flow} inkColor={inkColor} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.lg, paddingRight: SPACING.md, paddingVertical: 9 },
  readings: { flexWrap: 'wrap' },
  flexible: { flexGrow: 1, flexShrink: 1 },
  temperatures: { flexGrow: 1, maxWidth: '100%' },
  minimum: { textAlign: 'right' },
});
