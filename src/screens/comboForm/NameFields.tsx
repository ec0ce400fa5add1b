import type { FormikProps } from 'formik';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { selectCombos } from '../../actions/combos/combosSlice';
import { Column } from '../../components/base/Stack';
import { SuggestionList } from '../../components/inputs/SuggestionList';
import { TextField, type TextFieldProps } from '../../components/inputs/TextField';
import type { FieldScroller } from '../../components/layout/useScrollToFocusedField';
import type { ComboFormValues } from '../../utils/domain/comboForm';
import {
  createInkSuggester,
  createPenSuggester,
  type InkSuggestion,
  type Suggestion,
} from '../../utils/search/suggesters';
import { isSameProduct } from '../../utils/search/textMatching';
import { useAppSelector } from '../common/storeHooks';
import { getTextFieldProps } from './getTextFieldProps';

interface Props {
  form: FormikProps<ComboFormValues>;
  scroller: FieldScroller;
  /** The values that the user has picked in this form. A suggestion never overwrites them. */
  userChoices: Partial<ComboFormValues>;
}

type NameField = 'pen' | 'ink';

export function NameFields({ form, scroller, userChoices }: Props): ReactNode {
  const combos = useAppSelector(selectCombos);
  const inkInputRef = useRef<TextInput>(null);
  const [suggestedField, setSuggestedField] = useState<NameField>();
  const { values, initialValues } = form;

  const { suggestPens, suggestInks } = useMemo(() => {
    const newestFirst = [...combos].reverse();
    return {
      suggestPens: createPenSuggester(newestFirst.map((combo) => combo.pen)),
      suggestInks: createInkSuggester(
        newestFirst.map(({ ink, inkType, wetness, inkColor }) => ({
          name: ink,
          inkType,
          wetness,
          inkColor,
        })),
      ),
    };
  }, [combos]);

  function getNameFieldProps(name: NameField): Omit<TextFieldProps, 'label'> {
    return {
      ...getTextFieldProps(form, name),
      autoCapitalize: 'words',
      onChangeText(text) {
        setSuggestedField(name);
        void form.setFieldValue(name, text);
      },
      onFocus() {
        setSuggestedField(undefined);
        scroller.recordFocus(name);
      },
    };
  }

  function selectPen(pen: Suggestion): void {
    setSuggestedField(undefined);
    void form.setFieldValue('pen', pen.name);
    inkInputRef.current?.focus();
  }

  function selectInk(ink: InkSuggestion): void {
    setSuggestedField(undefined);
    // The attributes that a combo already has for this ink are the user's too.
    const isInitialInk = isSameProduct(ink.name, initialValues.ink);
    const { inkType, wetness, inkColor } = isInitialInk ? initialValues : ink;
    void form.setValues({ ...values, ink: ink.name, inkType, wetness, inkColor, ...userChoices });
    Keyboard.dismiss();
  }

  return (
    <>
      <Column gap="xs" onLayout={(event) => scroller.recordLayout('pen', event)}>
        <TextField
          {...getNameFieldProps('pen')}
          label="Pen"
          placeholder="Brand and model"
          autoFocus={initialValues.pen === ''}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => inkInputRef.current?.focus()}
        />
        {suggestedField === 'pen' && (
          <SuggestionList suggestions={suggestPens(values.pen)} onSelect={selectPen} />
        )}
      </Column>
      <Column gap="xs" onLayout={(event) => scroller.recordLayout('ink', event)}>
        <TextField
          {...getNameFieldProps('ink')}
          label="Ink"
          placeholder="Brand and colour"
          inputRef={inkInputRef}
          returnKeyType="done"
          onSubmitEditing={() => setSuggestedField(undefined)}
        />
        {suggestedField === 'ink' && (
          <SuggestionList suggestions={suggestInks(values.ink)} onSelect={selectInk} />
        )}
      </Column>
    </>
  );
}
