import { pressButton, typeText } from './userActions';

export async function submitM3uForm(m3uUrl, name = 'Home') {
  await pressButton('Add playlist');
  await typeText('Name', name);
  await typeText('M3U URL', m3uUrl);
  await pressButton('Save');
}
