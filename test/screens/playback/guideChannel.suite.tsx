import { fireEvent, screen } from '@testing-library/react-native';

import { ENTRIES, fakeScheduleDate, installImportedGuide, renderWithGuide } from './guideSchedule';
import { enableParentalControls } from '../../parentalActions';
import { renderApp } from '../../renderApp';
import { findButton, pressButton, selectOption } from '../../userActions';

const UNMATCHED_ENTRIES = [ENTRIES[0], { name: 'Volta Max', group: 'Sports' }];

describe('Choose guide channel', () => {
  beforeEach(fakeScheduleDate);

  it('fills an empty row of the Guide', async () => {
    await renderWithGuide('/guide', UNMATCHED_ENTRIES);

    await pressButton('No programme information · Volta Max · Choose guide channel');
    await selectOption('volta.tr · TR · Now: Cup Final');

    expect(await findButton(/^Warm-up · Volta Max/)).toBeOnTheScreen();
  });

  it('gives the playing channel a programme', async () => {
    await renderWithGuide('/player?itemType=live&itemId=live;Sports;Volta Max', UNMATCHED_ENTRIES);

    await pressButton('Choose guide channel');
    await selectOption(/^volta\.tr/);

    expect(await screen.findByRole('heading', { name: 'Cup Final' })).toBeOnTheScreen();
  });

  it("removes a wrong match from a programme's details", async () => {
    await renderWithGuide('/guide');
    await fireEvent(await findButton(/^Cup Final/), 'longPress');

    await pressButton('Choose guide channel');
    await selectOption('No guide for this channel');

    expect(
      await findButton('No programme information · Volta Sport · Choose guide channel')
    ).toBeOnTheScreen();
  });

  it('does not open for a locked channel', async () => {
    const { services } = await installImportedGuide();
    await enableParentalControls(services);

    await renderApp({
      services,
      initialUrl: '/sheets/guide-channel?itemId=live;Adult;Midnight Chess',
    });

    expect(await screen.findByText(/^This channel is locked/)).toBeOnTheScreen();
  });
});
