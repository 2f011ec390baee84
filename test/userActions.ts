import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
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
