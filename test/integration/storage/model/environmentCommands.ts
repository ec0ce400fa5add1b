import * as fc from 'fast-check';

import { resumeApp } from '../../../../src/actions/launch/launchThunks';
import { buyPro, restorePurchases } from '../../../../src/actions/pro/proThunks';
import { refreshWeather } from '../../../../src/actions/weather/weatherThunks';
import { defineCommand } from './defineCommand';
import { shiftDate, synchronizeEntitlement } from './model';
import { relaunchApp, verifyData } from './verification';

/** The commands that must leave the user's data unchanged. */
export const ENVIRONMENT_COMMANDS = [
  defineCommand('relaunch', {}, async (model, app) => {
    await relaunchApp(model, app);
    await verifyData(model, app);
  }),
  defineCommand(
    'changeClock',
    {
      dayCount: fc.constantFrom(1, 2, 30, 90, 91, -1, -2, -120),
      time: fc.constantFrom('00:00', '07:28', '23:59'),
    },
    async (model, app, { dayCount, time }) => {
      model.today = shiftDate(model.today, dayCount);
      app.services.clock.setTime(`${model.today}T${time}:00`);
      await app.store.dispatch(resumeApp());
      await verifyData(model, app);
    },
  ),
  defineCommand(
    'refreshWeather',
    { isOffline: fc.boolean(), rhPct: fc.integer({ min: 10, max: 100 }) },
    async (model, app, { isOffline, rhPct }) => {
      model.isOffline = isOffline;
      app.services.setOffline(isOffline);
      app.services.weatherSource.conditions = { tempC: 20, rhPct, dewPointC: 9 };
      await app.store.dispatch(refreshWeather('user'));
      await verifyData(model, app);
    },
  ),
  defineCommand(
    'buyPro',
    {},
    async (model, app) => {
      model.isEntitled = true;
      model.isPro = true;
      await app.store.dispatch(buyPro());
      await verifyData(model, app);
    },
    (model) => !model.isOffline,
  ),
  defineCommand(
    'lapsePro',
    {},
    async (model, app) => {
      model.isEntitled = false;
      synchronizeEntitlement(model);
      await app.services.billing.setEntitlement(false);
      await app.store.dispatch(restorePurchases());
      await verifyData(model, app);
    },
    (model) => model.isEntitled,
  ),
];
