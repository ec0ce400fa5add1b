import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { ProFeature } from '../../utils/domain/proRules';

export type RouteParams = {
  Onboarding: undefined;
  CitySearch: undefined;
  Today: undefined;
  /** `comboId` edits that combo. `templateId` starts a new combo as a copy of it. */
  ComboForm: { comboId?: string; templateId?: string };
  ComboDetail: { comboId: string };
  Attention: undefined;
  Forecast: { comboId: string };
  Statistics: undefined;
  Settings: undefined;
  About: undefined;
  /** `feature` is the lock that the user tapped. */
  Upgrade: { feature?: ProFeature };
  Transfer: undefined;
  ImportPreview: undefined;
  ImportRow: { rowNumber: number };
};

export type ScreenProps<Name extends keyof RouteParams> = StackScreenProps<RouteParams, Name>;

export function useAppNavigation(): StackNavigationProp<RouteParams> {
  return useNavigation<StackNavigationProp<RouteParams>>();
}
