import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { selectInkedCombos } from '../../actions/combos/comboSelectors';
import { selectComboCount } from '../../actions/combos/combosSlice';
import { selectIsPro } from '../../actions/settings/settingsSlice';
import { Card } from '../../components/base/Card';
import { ListRow } from '../../components/base/ListRow';
import { SPACING } from '../../components/theme/layout';
import { FREE_COMBO_LIMIT } from '../../utils/domain/proRules';
import { useAppNavigation } from '../common/navigation';
import { useAppSelector } from '../common/storeHooks';

export function RankingLock(): ReactNode {
  const navigation = useAppNavigation();
  const isPro = useAppSelector(selectIsPro);
  const comboCount = useAppSelector(selectComboCount);
  const inkedCount = useAppSelector((state) => selectInkedCombos(state).length);
  if (isPro || inkedCount < 2) return null;

  return (
    <Card hasPadding={false} style={styles.card}>
      <ListRow
        icon="lock-outline"
        title="Which pen today?"
        description={
          comboCount > FREE_COMBO_LIMIT
            ? `All ${comboCount} combos stay yours. Pro ranks them and lets you add more`
            : 'Pro ranks your combos every day'
        }
        indicator="chevron"
        onPress={() => navigation.navigate('Upgrade', { feature: 'ranking' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.md } });
