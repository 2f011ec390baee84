import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toast } from 'burnt';
import { router } from 'expo-router';

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function listButtonLabels(name) {
  return screen.queryAllByRole('button', { name }).map(({ props }) => props.accessibilityLabel);
}

export async function pressButton(name) {
  await fireEvent.press(await findButton(name));
}

export async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Also switches tabs: the system tab bar renders no element in Jest. */
export async function navigateTo(href) {
  await act(() => router.navigate(href));
}

export async function selectOption(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export function waitForToast(title) {
  return waitFor(() => expect(toast.mock.lastCall?.[0].title).toBe(title));
}
