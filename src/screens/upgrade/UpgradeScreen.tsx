import type { ReactNode } from 'react';

import { selectAvailableSlotCount } from '../../actions/combos/comboSelectors';
import { selectIsPro } from '../../actions/settings/settingsSlice';
import { Illustration } from '../../components/artwork/Illustration';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Icon, type IconName } from '../../components/base/Icon';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { Column } from '../../components/base/Stack';
import { useShowToast } from '../../components/feedback/ToastProvider';
import { Screen } from '../../components/layout/Screen';
import { useIsCompact } from '../../components/theme/useIsCompact';
import { FREE_COMBO_LIMIT, type ProFeature } from '../../utils/domain/proRules';
import type { ScreenProps } from '../common/navigation';
import { NavigationHeader } from '../common/NavigationHeader';
import { useAppSelector } from '../common/storeHooks';
import { useCloseScreen } from '../common/useCloseScreen';
import { PurchaseControls } from './PurchaseControls';

const FEATURE_REASONS: Record<ProFeature, string> = {
  unlimitedCombos: `Pro keeps more than ${FREE_COMBO_LIMIT} combos.`,
  ranking: 'Pro ranks your combos and names the best.',
  breakdown: 'Pro explains the four risks behind a score.',
  forecast: 'The 7-day forecast is part of Pro.',
  brandPapers: 'Brand papers are part of Pro.',
  morningAlert: 'The morning alert is part of Pro.',
  statistics: 'Statistics are part of Pro.',
};

const BENEFITS: { icon: IconName; title: string }[] = [
  { icon: 'infinity', title: 'Unlimited combos, ranked daily' },
  { icon: 'chart-bar', title: 'The reasons behind every score' },
  { icon: 'calendar-week-outline', title: '7-day flow forecast' },
  { icon: 'notebook-outline', title: 'Your paper, by brand' },
  { icon: 'bell-outline', title: 'A morning alert with your best pen' },
  { icon: 'chart-box-outline', title: 'Collection statistics' },
];

export function UpgradeScreen({ route }: ScreenProps<'Upgrade'>): ReactNode {
  const { feature } = route.params;
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const isCompact = useIsCompact();
  const isPro = useAppSelector(selectIsPro);
  const availableSlotCount = useAppSelector(selectAvailableSlotCount);

  function getReason(): string {
    if (isPro) return 'You have Pro. Thank you!';
    if (feature === 'unlimitedCombos' && availableSlotCount === 0) {
      return `You’ve filled your ${FREE_COMBO_LIMIT} free combos.`;
    }
    return feature ? FEATURE_REASONS[feature] : 'For a collection that keeps growing.';
  }

  function closeWithMessage(message: string): void {
    showToast(message);
    closeScreen();
  }

  return (
    <Screen
      header={<NavigationHeader isModal />}
      footer={
        isPro ? (
          <Button label="Done" onPress={closeScreen} />
        ) : (
          <PurchaseControls onUnlocked={closeWithMessage} />
        )
      }
    >
      <Column gap="xxs">
        {!isCompact && <Illustration height={128} />}
        <AppText role="heading" variant="display" isCentered maxFontSizeMultiplier={1.4}>
          Inkvane Pro
        </AppText>
        <AppText color="textMuted" isCentered>
          {getReason()}
        </AppText>
      </Column>
      <ListCard>
        {BENEFITS.map((benefit) => (
          <ListRow
            key={benefit.title}
            {...benefit}
            trailing={isPro && <Icon name="check" size={18} color="positive" />}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
