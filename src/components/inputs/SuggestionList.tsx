import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { Suggestion } from '../../utils/search/suggesters';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { ListCard } from '../base/ListCard';
import { Row } from '../base/Stack';
import { InkDrop } from '../combo/InkDrop';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/layout';

interface Props<T> {
  suggestions: readonly T[];
  onSelect: (suggestion: T) => void;
}

export function SuggestionList<T extends Suggestion & { inkColor?: string }>({
  suggestions,
  onSelect,
}: Props<T>): ReactNode {
  if (suggestions.length === 0) return null;
  return (
    <ListCard>
      {suggestions.map((suggestion) => (
        <TouchableRipple
          key={suggestion.name}
          role="button"
          aria-label={`Suggestion: ${suggestion.name}`}
          onPress={() => onSelect(suggestion)}
        >
          <Row gap="sm" style={styles.suggestion}>
            {suggestion.inkColor ? (
              <InkDrop inkColor={suggestion.inkColor} />
            ) : (
              <Icon name="fountain-pen" size={20} color="textMuted" />
            )}
            <AppText style={styles.name}>{suggestion.name}</AppText>
            {suggestion.isOwn && (
              <AppText variant="caption" color="textMuted">
                Yours
              </AppText>
            )}
          </Row>
        </TouchableRipple>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  name: { flex: 1 },
});
