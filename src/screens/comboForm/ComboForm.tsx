import { useFormik } from 'formik';
import { type ReactNode, useCallback, useEffect, useEffectEvent, useState } from 'react';

import { selectIsPro } from '../../actions/settings/settingsSlice';
import { Button } from '../../components/base/Button';
import { Section } from '../../components/base/Section';
import { SetupFields } from '../../components/combo/SetupFields';
import { Banner } from '../../components/feedback/Banner';
import { InkColorPicker } from '../../components/inputs/InkColorPicker';
import { Screen } from '../../components/layout/Screen';
import { useIsKeyboardVisible } from '../../components/layout/useIsKeyboardVisible';
import { useScrollToFocusedField } from '../../components/layout/useScrollToFocusedField';
import { useIsCompact } from '../../components/theme/useIsCompact';
import {
  type ComboFields,
  comboFormSchema,
  convertFromFormValues,
  convertToFormValues,
  TEXT_FIELD_NAMES,
} from '../../utils/domain/comboForm';
import { ProRequiredError } from '../../utils/domain/proRules';
import { DiscardGuard } from '../common/DiscardGuard';
import { formatSaveError } from '../common/formatSaveError';
import { useAppNavigation } from '../common/navigation';
import { NavigationHeader } from '../common/NavigationHeader';
import { useAppSelector } from '../common/storeHooks';
import { useExclusiveTask } from '../common/useExclusiveTask';
import { NameFields } from './NameFields';
import { OptionalFields } from './OptionalFields';
import { ScorePreview } from './ScorePreview';
import { usePickerValues } from './usePickerValues';

interface Props {
  title: string;
  submitLabel: string;
  initialFields: ComboFields;
  /** If it rejects, the form stays open with its input and shows the error. */
  onSubmit: (fields: ComboFields) => Promise<void> | void;
  /** Called after `onSubmit` has succeeded and the form no longer blocks navigation. */
  onSubmitted: () => void;
}

export function ComboForm({
  title,
  submitLabel,
  initialFields,
  onSubmit,
  onSubmitted,
}: Props): ReactNode {
  const navigation = useAppNavigation();
  const isPro = useAppSelector(selectIsPro);
  const scroller = useScrollToFocusedField();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompact = useIsCompact();
  const [isSubmitting, runExclusively] = useExclusiveTask();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [submitError, setSubmitError] = useState<string>();

  const form = useFormik({
    initialValues: convertToFormValues(initialFields),
    validationSchema: comboFormSchema,
    async onSubmit(values) {
      await onSubmit(convertFromFormValues(values));
      setIsSubmitted(true);
    },
  });

  const notifySubmitted = useEffectEvent(onSubmitted);
  useEffect(() => {
    if (isSubmitted) notifySubmitted();
  }, [isSubmitted]);

  async function submitForm(): Promise<void> {
    setSubmitError(undefined);
    const errors = await form.validateForm();
    const invalidFieldName = TEXT_FIELD_NAMES.find((name) => errors[name]);
    if (invalidFieldName) scroller.scrollToField(invalidFieldName);
    try {
      await form.submitForm();
    } catch (error) {
      if (error instanceof ProRequiredError) {
        navigation.navigate('Upgrade', { feature: error.feature });
      } else setSubmitError(formatSaveError(error));
    }
  }

  const { setup, userChoices, applyChoice, applyInkColor } = usePickerValues(form);
  const unlockBrands = useCallback(
    () => navigation.navigate('Upgrade', { feature: 'brandPapers' }),
    [navigation],
  );

  const scorePreview = <ScorePreview setup={setup} inkColor={form.values.inkColor} />;
  const isPreviewInFooter = !isKeyboardVisible && !isCompact;
  return (
    <Screen
      header={<NavigationHeader isModal title={title} />}
      scrollViewProps={scroller.scrollViewProps}
      footer={
        <>
          {submitError ? (
            <Banner tone="caution" message={submitError} />
          ) : (
            isPreviewInFooter && scorePreview
          )}
          <Button
            label={submitLabel}
            isBusy={isSubmitting || isSubmitted}
            onPress={() => runExclusively(submitForm)}
          />
        </>
      }
    >
      <NameFields form={form} scroller={scroller} userChoices={userChoices} />
      <Section title="Ink colour">
        <InkColorPicker value={form.values.inkColor} onChange={applyInkColor} />
      </Section>
      <SetupFields
        setup={setup}
        isPro={isPro}
        storedPaperBrandId={initialFields.paperBrandId}
        onChange={applyChoice}
        onUnlockBrands={unlockBrands}
      />
      <OptionalFields form={form} scroller={scroller} />
      {!isPreviewInFooter && scorePreview}
      <DiscardGuard hasChanges={form.dirty && !isSubmitted} />
    </Screen>
  );
}
