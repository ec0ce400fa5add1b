import moment from 'moment';
import { type ReactNode, useState } from 'react';

import { selectIsAlertActive } from '../../actions/alerts/alertSelectors';
import { selectIsAlertPermissionDenied } from '../../actions/alerts/alertsSlice';
import {
  enableMorningAlert,
  hasExactAlarmSettings,
  openExactAlarmSettings,
} from '../../actions/alerts/alertThunks';
import { selectLocale, selectTimeMs, selectToday } from '../../actions/device/deviceSlice';
import { selectSettings } from '../../actions/settings/settingsSlice';
import { updateSettings } from '../../actions/settings/settingsThunks';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { Section } from '../../components/base/Section';
import { Banner } from '../../components/feedback/Banner';
import { DateTimePicker } from '../../components/inputs/DateTimePicker';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { getDeviceTimeMs } from '../../utils/domain/localDate';
import { getNextAlertDate } from '../../utils/domain/planMorningAlerts';
import { formatRelativeDate, formatTime } from '../../utils/format/dates';
import { useAppNavigation } from '../common/navigation';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';
import {
  OPEN_SETTINGS_FAILURE_MESSAGE,
  useOpenSettingsAction,
} from '../common/useOpenSettingsAction';
import { useRunAction } from '../common/useRunAction';

const ALERT_ROW = { icon: 'bell-outline', title: 'Best combo each morning' } as const;

function AlertControls(): ReactNode {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const openSettingsAction = useOpenSettingsAction();
  const { alertTime } = useAppSelector(selectSettings);
  const isActive = useAppSelector(selectIsAlertActive);
  const isPermissionDenied = useAppSelector(selectIsAlertPermissionDenied);
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  const nextDate = useAppSelector((state) => getNextAlertDate(selectTimeMs(state), alertTime));
  const [hasExactAlarmRow] = useState(() => dispatch(hasExactAlarmSettings()));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const nextTimeMs = getDeviceTimeMs(nextDate, alertTime);
  const timeText = formatTime(nextTimeMs, locale);

  function saveAlertTime(time: Date): void {
    setIsPickerOpen(false);
    void runAction(updateSettings({ alertTime: moment(time).format('HH:mm') }));
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          {...ALERT_ROW}
          description={
            isActive ? `Next: ${formatRelativeDate(nextDate, today, locale)} at ${timeText}` : 'Off'
          }
          isOn={isActive}
          onChange={(isOn) =>
            runAction(isOn ? enableMorningAlert() : updateSettings({ alertOn: false }))
          }
        />
        <ListRow
          icon="clock-outline"
          title="Time"
          value={timeText}
          indicator="chevron"
          onPress={() => setIsPickerOpen(true)}
        />
        {isActive && hasExactAlarmRow && (
          <ListRow
            icon="alarm-check"
            title="Deliver on the minute"
            description="Allow Inkvane under “Alarms & reminders”, or Android can be up to an hour late"
            indicator="chevron"
            onPress={() => runAction(openExactAlarmSettings(), OPEN_SETTINGS_FAILURE_MESSAGE)}
          />
        )}
      </ListCard>
      {isPermissionDenied && (
        <Banner
          icon="bell-off-outline"
          message="Notifications are turned off for Inkvane."
          action={openSettingsAction}
        />
      )}
      {isPickerOpen && (
        <DateTimePicker
          title="Alert time"
          mode="time"
          value={new Date(nextTimeMs)}
          is24Hour={locale.has24HourClock}
          onConfirm={saveAlertTime}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function AlertSettings(): ReactNode {
  const navigation = useAppNavigation();
  const { isPro } = useAppSelector(selectSettings);
  return (
    <Section title="Morning alert">
      {isPro ? (
        <AlertControls />
      ) : (
        <ListCard>
          <ListRow
            {...ALERT_ROW}
            description="A notification at a time you choose"
            indicator="lock"
            onPress={() => navigation.navigate('Upgrade', { feature: 'morningAlert' })}
          />
        </ListCard>
      )}
    </Section>
  );
}
