import type { ReactNode } from 'react';

import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { Screen } from '../../components/layout/Screen';
import { useAppNavigation } from '../common/navigation';

interface Props {
  title: string;
  message: string;
}

export function TransferDone({ title, message }: Props): ReactNode {
  const navigation = useAppNavigation();
  useAnnouncement(title);
  return (
    <Screen footer={<Button label="Go to Today" onPress={navigation.popToTop} />}>
      <EmptyState title={title} message={message} />
    </Screen>
  );
}
