import { screen } from '@testing-library/react-native';

import { renderApp } from '../../renderApp';
import { getDemoPlaylistUrl, provider } from '../../testProvider';
import { findButton, pressButton, selectOption, typeText } from '../../userActions';

const MESSAGE = 'Sunucu: tv.lodos.example:8080\nKullanıcı Adı: deniz\nŞifre: Zx9k2';

describe('Paste', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ initialUrl: '/modals/playlist-editor' });
  });

  async function pasteText(text) {
    await services.clipboard.writeText(text);
    await pressButton('Paste');
  }

  async function readFields(...labels) {
    await screen.findByText('Filled in from your provider’s message.');
    return labels.map((label) => screen.getByLabelText(label).props.value);
  }

  it.each([
    ['the button', () => pasteText(MESSAGE)],
    ['the Name field', () => typeText('Name', MESSAGE.replaceAll('\n', ' '))],
  ])('fills the form from a message through %s, and suggests a name', async (_, pasteMessage) => {
    await pasteMessage();

    expect(await readFields('Name', 'Server URL', 'Username', 'Password')).toEqual([
      'Lodos',
      'http://tv.lodos.example:8080',
      'deniz',
      'Zx9k2',
    ]);
  });

  it('keeps the type and the name that the viewer chose', async () => {
    await selectOption('M3U link');
    await typeText('Name', 'Home');

    await pasteText(`M3U Linki: ${getDemoPlaylistUrl()}`);

    expect(await readFields('Name', 'M3U URL')).toEqual(['Home', getDemoPlaylistUrl()]);
  });

  it('asks before discarding what it filled in', async () => {
    await pasteText(MESSAGE);
    await readFields();

    await pressButton('Close');

    expect(services.dialogs.requestConfirmation).toHaveBeenCalled();
  });

  it('imports a pasted link when the API does not answer', async () => {
    await pasteText(getDemoPlaylistUrl());
    await readFields('Password');
    provider.faults.push('503');

    await pressButton('Save');

    expect(await findButton(/^Kuzey News/)).toBeOnTheScreen();
  });

  it.each([
    ['See you at 8', /^No login or link was found/],
    ['Portal: http://tv.example/c/ MAC: 00:1A:79:00:11:22', /^This is a portal address/],
  ])('explains why %j fills nothing', async (text, expectedMessage) => {
    await pasteText(text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
