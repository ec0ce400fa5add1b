import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { selectComboCount } from '../../actions/combos/combosSlice';
import { selectLocale, selectToday } from '../../actions/device/deviceSlice';
import { selectIsPro } from '../../actions/settings/settingsSlice';
import { AppText } from '../../components/base/AppText';
import { Icon } from '../../components/base/Icon';
import { IconButton } from '../../components/base/IconButton';
import { Column, Row } from '../../components/base/Stack';
import { RADII, SCREEN_MARGIN, SPACING } from '../../components/theme/layout';
import { useColors } from '../../components/theme/useColors';
import { formatLongDate } from '../../utils/format/dates';
import { useAppNavigation } from '../common/navigation';
import { useAppSelector } from '../common/storeHooks';

const SEARCH_MIN_COMBO_COUNT = 9;

export function TodayHeader({ onSearch }: { onSearch: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const colors = useColors();
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  const isPro = useAppSelector(selectIsPro);
  const hasSearch = useAppSelector((state) => selectComboCount(state) >= SEARCH_MIN_COMBO_COUNT);

  function openStatistics(): void {
    if (isPro) navigation.navigate('Statistics');
    else navigation.navigate('Upgrade', { feature: 'statistics' });
  }

  return (
    <Row style={styles.header}>
      <Column isFlexible>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
          {formatLongDate(today, locale)}
        </AppText>
        <AppText role="heading" variant="display" maxFontSizeMultiplier={1.2}>
          Today
        </AppText>
      </Column>
      {hasSearch && <IconButton icon="magnify" label="Search" onPress={onSearch} />}
      <Column>
        <IconButton
          icon="chart-box-outline"
          label={isPro ? 'Statistics' : 'Statistics, Needs Pro'}
          onPress={openStatistics}
        />
        {!isPro && (
          <Column style={[styles.lock, { backgroundColor: colors.accentContainer }]}>
            <Icon name="lock" size={10} color="accent" />
          </Column>
        )}
      </Column>
      <IconButton
        icon="cog-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SCREEN_MARGIN, paddingRight: 10, paddingVertical: SPACING.xs },
  lock: {
    position: 'absolute',
    right: 5,
    bottom: 6,
    padding: 3,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
});
