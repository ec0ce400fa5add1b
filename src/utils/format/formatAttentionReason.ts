import { type AttentionItem, DEFAULT_IDLE_LIMIT_DAYS } from '../domain/attention';
import type { Conditions } from '../domain/weather';
import { getHumidityLevel } from '../scoring/summarizeConditions';
import { formatCount } from './formatCount';

export function formatAttentionReason(item: AttentionItem, conditions?: Conditions): string {
  const duration = formatCount(item.dayCount, 'day');
  if (item.reason === 'cleaningDue') return `Inked ${duration} ago. Time for a clean.`;
  if (item.limitDays === DEFAULT_IDLE_LIMIT_DAYS) {
    return `Unused for ${duration}. Write a few lines.`;
  }

  // Heat, a fine nib or pigment ink can raise dryRisk when the air is not dry.
  const isHumidityLow = conditions !== undefined && getHumidityLevel(conditions.rhPct) === 'dry';
  return isHumidityLow
    ? `Unused for ${duration} in dry air. Write a few lines.`
    : `Unused for ${duration}, and quick to dry out. Write a few lines.`;
}
