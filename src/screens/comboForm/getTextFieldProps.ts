import type { FormikProps } from 'formik';

import type { TextFieldProps } from '../../components/inputs/TextField';
import type { ComboFormValues, TextFieldName } from '../../utils/domain/comboForm';

/** Invalid text shows its error at once. A blank field shows its error after the first Save. */
export function getTextFieldProps(
  form: FormikProps<ComboFormValues>,
  name: TextFieldName,
): Pick<TextFieldProps, 'value' | 'error' | 'onChangeText'> {
  const value = form.values[name];
  const shouldShowError = value.trim() !== '' || form.submitCount > 0;
  return {
    value,
    error: shouldShowError ? form.errors[name] : undefined,
    onChangeText: form.handleChange(name),
  };
}
