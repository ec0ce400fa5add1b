import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADII } from '../theme/layout';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton({ icon, label, isDisabled, onPress }: Props): ReactNode {
  return (
    <PaperIconButton
      icon={() => <Icon name={icon} size={24} color="text" />}
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: RADII.pill, margin: 0 },
});
