import { fireEvent, screen } from '@testing-library/react-native';
import type { createTestApp } from './renderApp';

type TestApp = ReturnType<typeof createTestApp>;

export async function requestEmailCode({ user }: TestApp, email: string): Promise<void> {
  await user.press(await screen.findByRole('tab', { name: 'E-mail' }));
  await user.paste(screen.getByLabelText('E-mail address'), email);
  await user.press(screen.getByRole('button', { name: 'Send code' }));
}

/** Fills the code in one event, as the system's autofill does. */
export async function enterSentCode({ apiServer }: TestApp): Promise<void> {
  const codeInput = await screen.findByLabelText('Six-digit code');
  fireEvent.changeText(codeInput, apiServer.sentCodes.at(-1)?.code ?? '');
}

export async function signInByEmail(app: TestApp, email: string): Promise<void> {
  await requestEmailCode(app, email);
  await enterSentCode(app);
}
