import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import SelectDropdown from 'react-native-select-dropdown';

import { getSearchKey, hasAllWords, splitSearchWords } from '../../utils/search/textMatching';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Column } from '../base/Stack';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/layout';
import { INPUT_TEXT_STYLE } from '../theme/typography';
import { useColors } from '../theme/useColors';
import { useFontScale } from '../theme/useFontScale';
import { FieldValue } from './FieldValue';
import { useFieldStyle } from './useFieldStyle';

export interface SelectOption<T> {
  value: T;
  label: string;
  description?: string;
  isLocked?: boolean;
}

interface Props<T> {
  label: string;
  value: T;
  options: SelectOption<T>[];
  /** Adds a search field. `fallbackOptions` are listed when the query matches nothing. */
  search?: { placeholder: string; fallbackOptions: SelectOption<T>[] };
  onChange: (value: T) => void;
}

const BORDER_WIDTH = 1;
const TWO_LINE_OPTION_HEIGHT = 55;

/** The library's own limit for the menu, as a fraction of the window's height. */
const MENU_MAX_FRACTION = 0.4;

function computeMenuHeight(
  options: SelectOption<unknown>[],
  fontScale: number,
  windowHeight: number,
): number {
  const heights = options.map((option) =>
    option.description ? TWO_LINE_OPTION_HEIGHT : MIN_TOUCH_SIZE,
  );
  const scale = Math.max(1, fontScale);
  const fullHeight = heights.reduce((sum, height) => sum + height * scale, 2 * BORDER_WIDTH);
  const maxHeight = MENU_MAX_FRACTION * windowHeight;
  if (fullHeight <= maxHeight) return fullHeight;
  // Ending on half a row shows that the menu scrolls.
  return (Math.round(maxHeight / MIN_TOUCH_SIZE) - 0.5) * MIN_TOUCH_SIZE;
}

function filterOptions<T>(options: SelectOption<T>[], query: string): SelectOption<T>[] {
  const words = splitSearchWords(query);
  if (words.length === 0) return options;
  return options.filter((option) => hasAllWords(getSearchKey(option.label), words));
}

export function SelectField<T>({ label, value, options, search, onChange }: Props<T>): ReactNode {
  const colors = useColors();
  const fieldStyle = useFieldStyle();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const fontScale = useFontScale();
  const dropdownRef = useRef<SelectDropdown>(null);
  const [query, setQuery] = useState('');
  const matches = filterOptions(options, query);
  const valueText = options.find((option) => option.value === value)?.label ?? 'Choose';

  // The library opens upwards when `height` does not fit below the field. A searchable menu is
  // pinned to the top, where the keyboard cannot cover it.
  const menuPosition: ViewStyle = search
    ? { top: insets.top + BUTTON_HEIGHT, height: windowHeight }
    : { height: computeMenuHeight(options, fontScale, windowHeight) };

  /** A menu that opens with the keyboard up is positioned above it, and jumps when it hides. */
  function deferUntilKeyboardHides(): void {
    if (!Keyboard.isVisible()) return;
    dropdownRef.current?.closeDropdown();
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      subscription.remove();
      requestAnimationFrame(() => dropdownRef.current?.openDropdown());
    });
    Keyboard.dismiss();
  }

  // The library copies the props of each root View below onto its own touchable.
  function renderButton(): ReactNode {
    return (
      <View
        accessibilityRole="button"
        accessibilityHint="Opens a list of choices"
        accessibilityLabel={`${label}, ${valueText}`}
        style={fieldStyle}
      >
        <FieldValue label={label} valueText={valueText} icon="chevron-down" />
      </View>
    );
  }

  function renderOption(option: SelectOption<T>): ReactNode {
    const isSelected = option.value === value;
    return (
      <View
        accessibilityRole="menuitem"
        aria-selected={isSelected}
        style={[styles.option, isSelected && { backgroundColor: colors.primaryContainer }]}
      >
        <Column isFlexible>
          <AppText variant={isSelected ? 'bodyStrong' : 'body'}>{option.label}</AppText>
          {option.description !== undefined && (
            <AppText variant="caption" color="textMuted">
              {option.description}
            </AppText>
          )}
        </Column>
        {isSelected && <Icon name="check" size={16} />}
        {option.isLocked && <Icon name="lock-outline" size={20} color="textMuted" />}
      </View>
    );
  }

  return (
    <SelectDropdown
      ref={dropdownRef}
      data={search && matches.length === 0 ? search.fallbackOptions : matches}
      onSelect={(option: SelectOption<T>) => onChange(option.value)}
      onFocus={deferUntilKeyboardHides}
      onBlur={() => setQuery('')}
      renderButton={renderButton}
      renderItem={renderOption}
      // Automatic scrolling throws if the menu closes within 200 ms.
      disableAutoScroll
      statusBarTranslucent
      dropdownOverlayColor={colors.backdrop}
      dropdownStyle={{
        ...styles.menu,
        ...menuPosition,
        backgroundColor: colors.surface,
        borderColor: colors.divider,
      }}
      search={search && true}
      searchPlaceHolder={search?.placeholder}
      searchPlaceHolderColor={colors.textMuted}
      searchInputTxtColor={colors.text}
      searchInputTxtStyle={INPUT_TEXT_STYLE}
      searchInputStyle={{
        backgroundColor: colors.surface,
        borderBottomColor: colors.divider,
        borderBottomWidth: BORDER_WIDTH,
      }}
      renderSearchInputLeftIcon={() => <Icon name="magnify" color="textMuted" />}
      onChangeSearchInputText={setQuery}
    />
  );
}

const styles = StyleSheet.create({
  menu: { borderRadius: RADII.field, borderWidth: BORDER_WIDTH },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
