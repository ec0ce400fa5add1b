import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { type ComboSetup, INK_TYPES, NIB_SIZES, WETNESS_LEVELS } from '../../utils/domain/combo';
import { findPaperBrand } from '../../utils/domain/paperBrands';
import { INK_TYPE_LABELS, WETNESS_LABELS } from '../../utils/format/labels';
import { Section } from '../base/Section';
import { Row } from '../base/Stack';
import { SelectField } from '../inputs/SelectField';
import { useFontScale } from '../theme/useFontScale';
import { PaperField } from './PaperField';

interface Props {
  setup: ComboSetup;
  isPro: boolean;
  /** The brand that the stored combo has. It stays selectable without Pro. */
  storedPaperBrandId?: string;
  onChange: (changes: Partial<ComboSetup>) => void;
  onUnlockBrands: () => void;
}

const NIB_OPTIONS = NIB_SIZES.map((value) => ({ value, label: value }));
const INK_TYPE_OPTIONS = INK_TYPES.map((value) => ({ value, label: INK_TYPE_LABELS[value] }));
const WETNESS_OPTIONS = WETNESS_LEVELS.map((value) => ({ value, label: WETNESS_LABELS[value] }));

/** Each fits the field's longest value. Fields that do not fit side by side wrap. */
const MIN_WIDTHS = { nib: 82, inkType: 112, wetness: 106 };

export const SetupFields = memo(function SetupFields({
  setup,
  onChange,
  ...paperProps
}: Props): ReactNode {
  const fontScale = useFontScale();
  const footnote = findPaperBrand(setup.paperBrandId)
    ? 'The properties of brand papers are estimates.'
    : 'Not sure? Most inks are dye inks of medium wetness.';

  function getFieldStyle(name: keyof typeof MIN_WIDTHS): ViewStyle {
    return { flexGrow: 1, flexBasis: MIN_WIDTHS[name] * fontScale };
  }

  return (
    <Section title="How it writes" footnote={footnote}>
      <Row gap="sm" style={styles.fields}>
        <View style={getFieldStyle('nib')}>
          <SelectField
            label="Nib"
            value={setup.nib}
            options={NIB_OPTIONS}
            onChange={(nib) => onChange({ nib })}
          />
        </View>
        <View style={getFieldStyle('inkType')}>
          <SelectField
            label="Ink type"
            value={setup.inkType}
            options={INK_TYPE_OPTIONS}
            onChange={(inkType) => onChange({ inkType })}
          />
        </View>
        <View style={getFieldStyle('wetness')}>
          <SelectField
            label="Wetness"
            value={setup.wetness}
            options={WETNESS_OPTIONS}
            onChange={(wetness) => onChange({ wetness })}
          />
        </View>
      </Row>
      <PaperField paper={setup} onChange={onChange} {...paperProps} />
    </Section>
  );
});

const styles = StyleSheet.create({ fields: { flexWrap: 'wrap' } });
