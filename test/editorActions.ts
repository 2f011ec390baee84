import { screen } from '@testing-library/react-native';

import { pressButton, selectOption, typeText } from './userActions';

export async function submitM3uForm(m3uUrl, name = 'Home') {
  await pressButton('Add playlist');
  await selectOption('M3U link');
  await typeText('Name', name);
  await typeText('M3U URL', m3uUrl);
  await pressButton('Save');
}

export async function fillApiForm(serverUrl, { username, password }, name = 'Home') {
  await pressButton('Add playlist');
  await typeText('Name', name);
  await typeText('Server URL', serverUrl);
  await typeText('Username', username);
  await typeText('Password', password);
}

/** Loading enables Cancel after the time of a double tap. */
export async function cancelImport() {
  await screen.findByRole('button', { name: 'Cancel', disabled: false });
  await pressButton('Cancel');
}
