import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ToggleSwitch from 'toggle-switch-react-native';

import { ListRow, type ListRowProps } from '../base/ListRow';
import { useShouldReduceMotion } from '../theme/ReduceMotionProvider';
import { useColors } from '../theme/useColors';

interface Props extends Pick<ListRowProps, 'title' | 'description' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, because ToggleSwitch has no accessibility role of its own. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactNode {
  const colors = useColors();
  const shouldReduceMotion = useShouldReduceMotion();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.toggle}>
          <ToggleSwitch
            isOn={isOn}
            onToggle={onChange}
            onColor={colors.primary}
            offColor={colors.inputBorder}
            circleColor={colors.surface}
            animationSpeed={shouldReduceMotion ? 0 : 180}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  toggle: { pointerEvents: 'none', marginHorizontal: 3, transform: [{ scale: 1.15 }] },
});
