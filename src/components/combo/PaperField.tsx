import type { ReactNode } from 'react';

import type { Paper } from '../../utils/domain/combo';
import { PAPER_BRANDS } from '../../utils/domain/paperBrands';
import { formatPaper, PAPER_GRADE_DESCRIPTIONS } from '../../utils/format/labels';
import { getPaperId, listPapers } from '../../utils/scoring/comparePapers';
import { SelectField, type SelectOption } from '../inputs/SelectField';

interface Props {
  paper: Paper;
  isPro: boolean;
  storedPaperBrandId?: string;
  onChange: (paper: Paper) => void;
  onUnlockBrands: () => void;
}

const LOCKED_BRANDS_OPTION: SelectOption<string> = {
  value: 'lockedBrands',
  label: 'Your paper, by brand',
  description: `${PAPER_BRANDS.length} papers with Pro`,
  isLocked: true,
};

function createPaperOption(paper: Paper): SelectOption<string> {
  return {
    value: getPaperId(paper),
    label: formatPaper(paper),
    description: paper.paperBrandId ? undefined : PAPER_GRADE_DESCRIPTIONS[paper.paperGrade],
  };
}

const BRAND_SEARCH = {
  placeholder: 'Search brands',
  fallbackOptions: listPapers([]).map(createPaperOption),
};

export function PaperField({
  paper,
  isPro,
  storedPaperBrandId,
  onChange,
  onUnlockBrands,
}: Props): ReactNode {
  const papers = listPapers(
    PAPER_BRANDS.filter((brand) => isPro || brand.id === storedPaperBrandId),
  );
  const options = papers.map(createPaperOption);

  function selectPaper(paperId: string): void {
    const selectedPaper = papers.find((candidate) => getPaperId(candidate) === paperId);
    if (selectedPaper) onChange(selectedPaper);
    else onUnlockBrands();
  }

  return (
    <SelectField
      label="Paper"
      value={getPaperId(paper)}
      options={isPro ? options : [...options, LOCKED_BRANDS_OPTION]}
      search={isPro ? BRAND_SEARCH : undefined}
      onChange={selectPaper}
    />
  );
}
