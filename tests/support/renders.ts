import { screen } from '@testing-library/react-native';

/** The labels of the invoice rows that rendered. Each render gives a row's field a new handler. */
export async function rowsRenderedBy(act) {
  const fields = await screen.findAllByLabelText(/^كمية /);
  const before = fields.map(({ props }) => props.onChangeText);
  await act();
  return fields
    .filter(({ props }, index) => props.onChangeText !== before[index])
    .map(({ props }) => props['aria-label']);
}
