import { DRY_CONDITIONS, HUMID_CONDITIONS } from '../../../dev/samples/sampleWeather';
import type { Conditions } from '../../../src/utils/domain/weather';
import { scoreForecastWeek } from '../../../src/utils/scoring/scoreForecastWeek';
import { buildCombo } from '../../helpers/buildCombo';

function scoreWeek(conditionsByDate: Record<string, Conditions>) {
  const days = Object.entries(conditionsByDate).map(([date, conditions]) => ({
    date,
    conditions,
    tempMinC: conditions.tempC,
    tempMaxC: conditions.tempC,
  }));
  return scoreForecastWeek(buildCombo(), days, '2027-06-28');
}

describe('scoreForecastWeek', () => {
  it('lists only the seven dates from firstDate', () => {
    const week = scoreWeek({ '2027-06-27': DRY_CONDITIONS, '2027-07-05': DRY_CONDITIONS });

    expect(week.map(({ date }) => date)).toEqual([
      '2027-06-28',
      '2027-06-29',
      '2027-06-30',
      '2027-07-01',
      '2027-07-02',
      '2027-07-03',
      '2027-07-04',
    ]);
  });

  it('keeps an unscored row for a day without data', () => {
    const week = scoreWeek({ '2027-06-28': DRY_CONDITIONS, '2027-06-30': HUMID_CONDITIONS });

    expect(week.slice(0, 3).map(({ day }) => day?.score.flow)).toEqual([53, undefined, 47]);
  });

  it.each([
    ['no risk when feather is 59', 79, undefined],
    ['feather when it is 60', 80, 'feather'],
    ['dryRisk when it is 69', 30, 'dryRisk'],
  ])('names %s', (_, rhPct, expected) => {
    const [{ day }] = scoreWeek({ '2027-06-28': { tempC: 28, rhPct, dewPointC: 20 } });

    expect(day).toHaveProperty('highRiskAxis', expected);
  });

  it('names the higher of two high risks', () => {
    const [{ day }] = scoreWeek({ '2027-06-28': HUMID_CONDITIONS });

    expect(day).toMatchObject({ score: { feather: 64, dryTime: 65 }, highRiskAxis: 'dryTime' });
  });
});
