import type { FormikProps } from 'formik';
import { useCallback, useMemo, useState } from 'react';

import type { ComboSetup } from '../../utils/domain/combo';
import type { ComboFormValues } from '../../utils/domain/comboForm';

interface PickerValues {
  setup: ComboSetup;
  /** The values that the user has picked in this form. */
  userChoices: Partial<ComboFormValues>;
  applyChoice: (changes: Partial<ComboFormValues>) => void;
  applyInkColor: (inkColor: string) => void;
}

/** Returns stable references, so that typing a name does not re-render the pickers. */
export function usePickerValues({ values, setValues }: FormikProps<ComboFormValues>): PickerValues {
  const [userChoices, setUserChoices] = useState<Partial<ComboFormValues>>({});
  const { nib, inkType, wetness, paperGrade, paperBrandId } = values;
  const setup = useMemo(
    () => ({ nib, inkType, wetness, paperGrade, paperBrandId }),
    [nib, inkType, wetness, paperGrade, paperBrandId],
  );
  const applyChoice = useCallback(
    (changes: Partial<ComboFormValues>) => {
      setUserChoices((choices) => ({ ...choices, ...changes }));
      void setValues((previousValues) => ({ ...previousValues, ...changes }));
    },
    [setValues],
  );
  const applyInkColor = useCallback((inkColor: string) => applyChoice({ inkColor }), [applyChoice]);
  return { setup, userChoices, applyChoice, applyInkColor };
}
