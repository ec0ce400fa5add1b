import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';

import { Button } from '../../components/base/Button';
import { Column, Row } from '../../components/base/Stack';
import { SearchField } from '../../components/inputs/SearchField';
import { SCREEN_MARGIN, SPACING } from '../../components/theme/layout';

interface Props {
  query: string;
  /** `undefined` closes the search. */
  onQueryChange: (query: string | undefined) => void;
}

export function SearchHeader({ query, onQueryChange }: Props): ReactNode {
  // Android's back button closes the search instead of the app.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onQueryChange(undefined);
        return true;
      });
      return () => subscription.remove();
    }, [onQueryChange]),
  );

  return (
    <Row style={styles.header}>
      <Column isFlexible>
        <SearchField label="Pen, ink or paper" value={query} onChangeText={onQueryChange} />
      </Column>
      <Button variant="text" label="Cancel" onPress={() => onQueryChange(undefined)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SCREEN_MARGIN, paddingRight: SPACING.xs, paddingVertical: SPACING.sm },
});
