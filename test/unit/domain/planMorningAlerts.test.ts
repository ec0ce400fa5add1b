import { DRY_CONDITIONS, HUMID_CONDITIONS } from '../../../dev/samples/sampleWeather';
import {
  type AlertPlanInput,
  planMorningAlerts,
} from '../../../src/utils/domain/planMorningAlerts';
import { buildCombo } from '../../helpers/buildCombo';

const FALLBACK_BODY = "Open the app to check today's flow";

function planAlerts(overrides: Partial<AlertPlanInput> = {}) {
  const alerts = planMorningAlerts({
    timeMs: Date.parse('2027-06-15T07:00:00'),
    alertTime: '07:30',
    inkedCombos: [buildCombo()],
    forecastDays: [
      { date: '2027-06-15', conditions: DRY_CONDITIONS, tempMinC: 24, tempMaxC: 32 },
      { date: '2027-06-16', conditions: HUMID_CONDITIONS, tempMinC: 18, tempMaxC: 26 },
    ],
    utcOffsetSeconds: -7 * 3600,
    ...overrides,
  });
  return [...alerts];
}

describe('planMorningAlerts', () => {
  it('plans 30 alerts with distinct IDs', () => {
    expect(new Set(planAlerts().map(({ id }) => id)).size).toBe(30);
  });

  it('keeps the ID of a date when planning again on a later day', () => {
    const originalId = planAlerts()[1].id;

    const [alert] = planAlerts({ timeMs: Date.parse('2027-06-16T07:00:00') });

    expect(alert.id).toBe(originalId);
  });

  it.each([
    ['2027-06-15T07:29:59', '07:30', '2027-06-15T14:30:00.000Z'],
    ['2027-06-15T07:30:00', '07:30', '2027-06-16T14:30:00.000Z'],
    ['2027-06-15T23:59:00', '00:00', '2027-06-16T07:00:00.000Z'],
    ['2027-12-31T20:00:00', '07:30', '2028-01-01T15:30:00.000Z'],
    // 02:30 does not exist on the day that daylight saving starts.
    ['2027-03-14T00:00:00', '02:30', '2027-03-14T10:30:00.000Z'],
  ])('at %s, plans the first %s alert for %s', (time, alertTime, expected) => {
    const [alert] = planAlerts({ timeMs: Date.parse(time), alertTime });

    expect(new Date(alert.fireAtMs).toISOString()).toBe(expected);
  });

  it.each([
    ['the first forecast day', 0, 'Best combo: Lamy Safari with Diamine Oxblood, score 53.'],
    ['the second forecast day', 1, 'Best combo: Lamy Safari with Diamine Oxblood, score 47.'],
    ['a day past the forecast', 2, FALLBACK_BODY],
  ])('words the alert of %s', (_, index, expected) => {
    expect(planAlerts()[index].body).toBe(expected);
  });

  it.each(['forecastDays', 'inkedCombos'])('uses the fallback text when %s is empty', (field) => {
    expect(planAlerts({ [field]: [] })[0].body).toBe(FALLBACK_BODY);
  });

  it('names the best combo by its nickname', () => {
    const bestCombo = buildCombo({ pen: 'Eco', nickname: 'Work', paperGrade: 'heavy' });

    const [alert] = planAlerts({ inkedCombos: [buildCombo(), bestCombo] });

    expect(alert.body).toBe('Best combo: Work with Diamine Oxblood, score 56.');
  });

  it('adds one attention line, for the most overdue pen', () => {
    const inkedCombos = [
      buildCombo({ pen: 'Eco', inkedOn: '2027-06-10' }),
      buildCombo({ pen: 'Preppy', inkedOn: '2027-05-01' }),
    ];

    const [alert] = planAlerts({ inkedCombos });

    expect(alert.body.split('\n').slice(1)).toEqual([
      'Preppy: Inked 45 days ago. Time for a clean.',
    ]);
  });

  it('evaluates idleness in the air of the alert’s own day', () => {
    const alerts = planAlerts({ inkedCombos: [buildCombo({ inkedOn: '2027-06-10' })] });

    expect(alerts.slice(0, 2).map(({ body }) => body.includes('Unused'))).toEqual([true, false]);
  });
});
