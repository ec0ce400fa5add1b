import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { selectAttentionItems } from '../../actions/combos/comboSelectors';
import { AppText } from '../../components/base/AppText';
import { Icon } from '../../components/base/Icon';
import { Row } from '../../components/base/Stack';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../components/theme/layout';
import { useColors } from '../../components/theme/useColors';
import { getComboTitle } from '../../utils/domain/combo';
import { formatCount } from '../../utils/format/formatCount';
import { useAppNavigation } from '../common/navigation';
import { useAppSelector } from '../common/storeHooks';

export function AttentionRow(): ReactNode {
  const navigation = useAppNavigation();
  const colors = useColors();
  const items = useAppSelector(selectAttentionItems);
  const [firstItem] = items;
  if (!firstItem) return null;

  const summary =
    items.length === 1 ? getComboTitle(firstItem.combo) : formatCount(items.length, 'pen');
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={`Needs attention: ${summary}`}
      onPress={() => navigation.navigate('Attention')}
      style={[styles.button, { backgroundColor: colors.primaryContainer }]}
    >
      <Row gap="md" style={styles.content}>
        <Icon name="water-alert-outline" size={20} />
        <AppText variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.4}>
          Needs attention
        </AppText>
        <AppText
          variant="caption"
          color="primary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.summary}
        >
          {summary}
        </AppText>
        <Icon name="chevron-right" size={20} />
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.field },
  content: { minHeight: MIN_TOUCH_SIZE, paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  summary: { flex: 1, textAlign: 'right', marginRight: -SPACING.sm },
});
