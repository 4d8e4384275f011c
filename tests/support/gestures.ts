import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

const TAPPABLE = /^(button|tab|link|radio|checkbox)$/;

/** Waits for a text, and answers with its last element: on a sheet, if one is open. */
export async function see(text) {
  return (await screen.findAllByText(text)).at(-1);
}

export function seeNo(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Finds a button, row or option by its label or by any one text in it. */
export async function findTappable(name) {
  try {
    return await waitFor(() => getTappable(name));
  } catch {
    // This fails too, and its error prints the screen.
    return screen.getByRole(TAPPABLE, { name, disabled: false });
  }
}

// The role query's own `name` would go on to read every button of the screens underneath.
function getTappable(name) {
  const tappable = screen
    .queryAllByRole(TAPPABLE, { disabled: false, includeHiddenElements: true })
    .findLast((element) => shows(element, name));
  if (!tappable) throw new Error(`Nothing to tap is named ${name}`);
  return tappable;
}

/** Never true of a hidden element. */
function shows(element, name) {
  const { queryAllByLabelText, queryAllByText } = within(element);
  return queryAllByText(name).length > 0 || queryAllByLabelText(name).length > 0;
}

export async function tap(...names) {
  for (const name of names) fireEvent.press(await findTappable(name));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(label, value) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

/** `local` is what the picker shows, such as 2027-03-20T10:00. */
export async function pickDate(label, local) {
  await tap(label);
  const picker = await screen.findByTestId('date-picker');
  fireEvent(picker, 'change', new Date(local));
  fireEvent(picker, 'close');
}

/** The header's back button is native, so this sends the event that it would. */
export function goBack() {
  const top = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.props.onDismissed,
  ).at(-1);
  const event = top.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  fireEvent(top, event, { nativeEvent: { dismissCount: 1 } });
}
