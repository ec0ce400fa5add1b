import type { ComboDraft, InkType, Wetness } from '../domain/combo';
import { isCleaningInterval } from '../domain/comboRules';
import { INK_COLORS, isInkColor } from '../domain/inkColors';
import { INK_TYPE_LABELS, WETNESS_LABELS } from '../format/labels';
import { createSynonymParser } from './createSynonymParser';
import type { CsvCells } from './csvColumns';
import type { AttributeField, ImportProblem } from './importDraft';
import { parsePaper } from './paperNames';
import { parseNibSize } from './parseNibSize';

interface RowAttributes {
  attributes: Partial<Pick<ComboDraft, AttributeField | 'nib' | 'paperBrandId'>>;
  problems: ImportProblem[];
}

const parseInkType = createSynonymParser<InkType>({
  dye: [INK_TYPE_LABELS.dye, 'dye-based', 'standard', 'regular', 'sheen', 'sheening', 'shading'],
  pigment: [INK_TYPE_LABELS.pigment, 'pigmented', 'pigment-based', 'nano pigment', 'carbon'],
  ironGall: [INK_TYPE_LABELS.ironGall, 'IG'],
  shimmer: [INK_TYPE_LABELS.shimmer, 'shimmering', 'glitter', 'sparkle'],
});

const parseWetness = createSynonymParser<Wetness>({
  dry: [WETNESS_LABELS.dry, 'very dry', 'low'],
  medium: [WETNESS_LABELS.medium, 'med', 'average', 'normal', 'moderate'],
  wet: [WETNESS_LABELS.wet, 'very wet', 'high'],
});

const parseColorName = createSynonymParser<string>({
  ...Object.fromEntries(Object.entries(INK_COLORS).map(([name, color]) => [color, [name]])),
  [INK_COLORS.Grey]: ['Grey', 'Gray'],
});

function parseInkColor(text: string): string | undefined {
  const hexColor = text.toUpperCase().replace(/^#?/, '#');
  return isInkColor(hexColor) ? hexColor : parseColorName(text);
}

function parseCleaningInterval(text: string): number | undefined {
  const dayCount = Number(/^(\d+)([.,]0{1,2})?( ?days?)?$/i.exec(text.normalize('NFKC'))?.[1]);
  return isCleaningInterval(dayCount) ? dayCount : undefined;
}

/** Returns the attributes that `cells` states, and a problem for each text that is not one. */
export function parseRowAttributes(cells: CsvCells): RowAttributes {
  const problems: ImportProblem[] = [];

  function parseCell<T>(
    field: AttributeField,
    text: string | undefined,
    parseText: (text: string) => T | undefined,
  ): T | undefined {
    if (text === undefined) return undefined;
    const value = parseText(text);
    if (value === undefined) problems.push({ kind: 'unrecognizedValue', field, text });
    return value;
  }

  const nibText = cells.nib ?? '';
  const nib = parseNibSize(nibText);
  if (!nib) problems.push({ kind: 'unknownNib', field: 'nib', text: nibText });

  const attributes = {
    nib,
    inkType: parseCell('inkType', cells.inkType, parseInkType),
    wetness: parseCell('wetness', cells.wetness, parseWetness),
    inkColor: parseCell('inkColor', cells.inkColor, parseInkColor),
    // A grade in the Paper column overrides the grade that is derived from the brand.
    ...parseCell('paperGrade', cells.paperBrand, parsePaper),
    ...parseCell('paperGrade', cells.paper, parsePaper),
    cleaningIntervalDays: parseCell(
      'cleaningIntervalDays',
      cells.cleaningIntervalDays,
      parseCleaningInterval,
    ),
  };
  return { attributes, problems };
}
