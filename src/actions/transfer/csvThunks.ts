import { removeLockedPaperBrand } from '../../utils/domain/proRules';
import { buildImportPreview } from '../../utils/transfer/buildImportPreview';
import { formatComboCsv } from '../../utils/transfer/formatComboCsv';
import { parseComboCsv } from '../../utils/transfer/parseComboCsv';
import { readPickedFile } from '../../utils/transfer/readPickedFile';
import { selectAvailableSlotCount } from '../combos/comboSelectors';
import { selectCombos } from '../combos/combosSlice';
import { addCombos } from '../combos/comboThunks';
import { selectToday } from '../device/deviceSlice';
import { selectIsPro } from '../settings/settingsSlice';
import type { AsyncAppThunk } from '../storeTypes';
import { importFileParsed } from './importPreviewSlice';
import { selectImportSelection } from './importSelectors';

/** Loads a picked file into the import preview. Resolves to false if the user cancels. */
export function pickCsvFile(): AsyncAppThunk<boolean> {
  return async (dispatch, getState, { fileTransfer }) => {
    const file = await fileTransfer.pickFile();
    if (!file) return false;
    const parsedCsv = parseComboCsv(await readPickedFile(file, 'csv'));
    const state = getState();
    const preview = buildImportPreview(parsedCsv, {
      combos: selectCombos(state),
      availableSlotCount: selectAvailableSlotCount(state),
      today: selectToday(state),
    });
    dispatch(importFileParsed(preview));
    return true;
  };
}

export function importSelectedRows(): AsyncAppThunk {
  return (dispatch, getState) => {
    const isPro = selectIsPro(getState());
    const { comboDrafts } = selectImportSelection(getState());
    return dispatch(addCombos(comboDrafts.map((draft) => removeLockedPaperBrand(draft, isPro))));
  };
}

export function shareComboCsv(): AsyncAppThunk {
  return (_dispatch, getState, { fileTransfer }) =>
    fileTransfer.shareFile({
      name: `inkvane-combos-${selectToday(getState())}.csv`,
      mimeType: 'text/csv',
      text: formatComboCsv(selectCombos(getState())),
    });
}
