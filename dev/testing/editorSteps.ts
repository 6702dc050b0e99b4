import { screen, waitFor, type userEvent } from '@testing-library/react-native';

type User = ReturnType<typeof userEvent.setup>;

/** Presses the last button with `name`, which is the topmost when a sheet is open. */
export async function pressButton(user: User, name: string | RegExp): Promise<void> {
  const [button] = (await screen.findAllByRole('button', { name })).slice(-1);
  if (button) await user.press(button);
}

export async function fillField(user: User, label: string, text: string): Promise<void> {
  await user.paste(await screen.findByLabelText(label), text);
}

export function findItemSearch() {
  return screen.findByRole('searchbox', { name: /^Search or/ });
}

/** Submits the open sheet and waits until its field `label` has gone. */
export async function submitSheet(user: User, buttonName: string, label: string): Promise<void> {
  await pressButton(user, buttonName);
  await waitFor(() => expect(screen.queryByLabelText(label)).toBeNull());
}

/** Searches the open editor for a product and picks it. */
export async function pickProduct(user: User, name: string): Promise<void> {
  await user.paste(await findItemSearch(), name);
  await waitFor(() => expect(screen.queryByText(`Add "${name}"`)).toBeNull());
  await pressButton(user, new RegExp(name));
  await screen.findByLabelText(`More ${name}`);
}

/** Opens the line's sheet and types `text` into its field `label`. */
export async function editLine(
  user: User,
  name: string,
  label: 'Quantity' | 'Price',
  text: string,
): Promise<void> {
  await pressButton(user, new RegExp(`^Quantity of ${name}`));
  await fillField(user, label, text);
  await submitSheet(user, 'Done', label);
}

export async function chooseParty(user: User, name: string): Promise<void> {
  await pressButton(user, /Tap to choose a|prices ·/);
  await user.press(await screen.findByRole('radio', { name: new RegExp(name) }));
}

export async function chooseMenuAction(user: User, name: string | RegExp): Promise<void> {
  await pressButton(user, 'More actions');
  await pressButton(user, name);
}

/** Finds the summary row that shows `value` beside `label`, once it does. */
export function findSummaryRow(label: string, value: string) {
  return waitFor(() => {
    let row = screen.getAllByText(label).at(-1) ?? null;
    while (row && !(typeof row.type === 'string' && row.type !== 'Text' && row.props.accessible))
      row = row.parent;
    expect(row).toHaveTextContent(label + value);
    return row;
  });
}
