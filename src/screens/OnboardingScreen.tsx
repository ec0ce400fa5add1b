import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Illustration } from '../components/artwork/Illustration';
import { AppText } from '../components/base/AppText';
import { Button } from '../components/base/Button';
import { ListCard } from '../components/base/ListCard';
import { ListRow } from '../components/base/ListRow';
import { Column } from '../components/base/Stack';
import { Screen } from '../components/layout/Screen';
import { Disclaimer } from '../components/score/Disclaimer';
import { clampValue } from '../utils/math';
import { LocationRefusalBanner } from './common/LocationRefusalBanner';
import type { ScreenProps } from './common/navigation';
import { useDeviceLocationRequest } from './common/useDeviceLocationRequest';

/** The height of everything on the screen except the illustration. */
const CONTENT_HEIGHT = 440;

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactNode {
  const { height } = useWindowDimensions();
  const { isLocating, refusal, requestLocation } = useDeviceLocationRequest();
  const cityAction = {
    label: 'Enter city manually',
    onPress: () => navigation.navigate('CitySearch'),
  };

  return (
    <Screen>
      <Column gap="sm" style={styles.introduction}>
        <Illustration height={clampValue(height - CONTENT_HEIGHT, 110, 230)} />
        <AppText role="heading" variant="display" style={styles.appName}>
          Inkvane
        </AppText>
        <AppText variant="bodyLarge" isCentered style={styles.tagline}>
          See how today’s weather suits your pen, ink and paper.
        </AppText>
      </Column>
      {refusal ? (
        <Column gap="sm">
          <LocationRefusalBanner refusal={refusal} />
          <Button {...cityAction} />
          <Button
            variant="text"
            label="Try location again"
            isBusy={isLocating}
            onPress={requestLocation}
          />
        </Column>
      ) : (
        <Column gap="sm">
          <ListCard>
            <ListRow
              icon="map-marker-outline"
              title="Use your location?"
              description="Only to get the weather. No account, no tracking, and your pens stay on this phone."
            />
          </ListCard>
          <Button
            label={isLocating ? 'Locating…' : 'Allow'}
            isBusy={isLocating}
            onPress={requestLocation}
          />
          <Button variant="text" {...cityAction} />
        </Column>
      )}
      <Disclaimer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  appName: { fontSize: 40, lineHeight: 50 },
  tagline: { maxWidth: 280 },
});
