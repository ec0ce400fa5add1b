import type { ReactNode } from 'react';

import { AppText } from '../base/AppText';

export function Disclaimer(): ReactNode {
  return (
    <AppText variant="small" color="textMuted" isCentered>
      Scores are estimates and don’t replace real writing. Results vary with ink formula, nib
      condition and paper.
    </AppText>
  );
}
