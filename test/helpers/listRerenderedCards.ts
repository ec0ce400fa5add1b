import { screen } from '@testing-library/react-native';

import { ComboCardSummary } from '../../src/components/combo/ComboCardSummary';

/** A card passes a new props object to its summary each time that it renders. */
function listSummaryProps() {
  return screen.UNSAFE_getAllByType(ComboCardSummary).map((summary) => summary.props);
}

/** Returns the pen of each card on Today that rendered during `interaction`. */
export async function listRerenderedCards(interaction: () => Promise<unknown>): Promise<string[]> {
  const previousProps = new Set(listSummaryProps());
  await interaction();
  return listSummaryProps()
    .filter((props) => !previousProps.has(props))
    .map((props) => props.combo.pen);
}
