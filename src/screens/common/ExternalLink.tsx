import type { ReactNode } from 'react';

import { openUrl } from '../../actions/device/deviceThunks';
import { TextLink } from '../../components/base/TextLink';
import { useRunAction } from './useRunAction';

interface Props {
  label: string;
  url: string;
  isOnHero?: boolean;
}

export function ExternalLink({ url, ...linkProps }: Props): ReactNode {
  const runAction = useRunAction();
  return (
    <TextLink {...linkProps} onPress={() => runAction(openUrl(url), `Couldn’t open ${url}`)} />
  );
}
