import type { ReactNode } from 'react';
import { StyleSheet, TouchableOpacity } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme/layout';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';

interface Props extends ButtonAction {
  isOnHero?: boolean;
}

export function TextLink({ label, isOnHero = false, onPress }: Props): ReactNode {
  return (
    <TouchableOpacity accessibilityRole="link" onPress={onPress} style={styles.link}>
      <AppText
        variant="small"
        color={isOnHero ? 'onHeroMuted' : 'textMuted'}
        isCentered={!isOnHero}
        style={styles.label}
      >
        {label}
      </AppText>
    </TouchableOpacity>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
