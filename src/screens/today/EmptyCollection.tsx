import type { ReactNode } from 'react';

import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useAppNavigation } from '../common/navigation';
import { useOpenNewComboForm } from '../common/useOpenNewComboForm';

export function EmptyCollection(): ReactNode {
  const navigation = useAppNavigation();
  const openNewComboForm = useOpenNewComboForm();
  return (
    <EmptyState
      title="What’s inked today?"
      message="Add a pen, its ink and your paper to see how they’ll write in this weather."
    >
      <Button label="Add your first combo" onPress={openNewComboForm} />
      <Button
        variant="text"
        label="Import a collection"
        onPress={() => navigation.navigate('Transfer')}
      />
    </EmptyState>
  );
}
