import type { ReactNode } from 'react';

import { selectSettings } from '../../actions/settings/settingsSlice';
import { updateSettings } from '../../actions/settings/settingsThunks';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { Section } from '../../components/base/Section';
import { Stepper } from '../../components/inputs/Stepper';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { ROOM_TEMP_MAX_C, ROOM_TEMP_MIN_C } from '../../utils/domain/settings';
import {
  convertFromCelsius,
  convertToCelsius,
  formatTemperature,
} from '../../utils/format/measurements';
import { clampValue } from '../../utils/math';
import { useAppSelector } from '../common/storeHooks';
import { useRunAction } from '../common/useRunAction';

export function IndoorSettings(): ReactNode {
  const runAction = useRunAction();
  const { roomTempC, hasAirConditioning, unit } = useAppSelector(selectSettings);

  /** `step` is in whole degrees of the user's unit. */
  function stepRoomTemperature(step: number): void {
    const tempC = convertToCelsius(convertFromCelsius(roomTempC, unit) + step, unit);
    void runAction(
      updateSettings({ roomTempC: clampValue(tempC, ROOM_TEMP_MIN_C, ROOM_TEMP_MAX_C) }),
    );
  }

  return (
    <Section
      title="Indoors"
      footnote="Used to estimate the air at your desk when you choose Indoors on Today."
    >
      <ListCard>
        <ListRow
          icon="home-thermometer-outline"
          title="Room temperature"
          trailing={
            <Stepper
              label="room temperature"
              valueText={formatTemperature(roomTempC, unit)}
              isAtMinimum={roomTempC <= ROOM_TEMP_MIN_C}
              isAtMaximum={roomTempC >= ROOM_TEMP_MAX_C}
              onStep={stepRoomTemperature}
            />
          }
        />
        <SwitchRow
          icon="snowflake"
          title="Air conditioning"
          isOn={hasAirConditioning}
          onChange={(isOn) => runAction(updateSettings({ hasAirConditioning: isOn }))}
        />
      </ListCard>
    </Section>
  );
}
