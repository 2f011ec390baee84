import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ServicesContext } from '~/data/useServices';

import { Artwork } from './Artwork';
import { createFakeConnectivity } from '../../../test/fakes/createFakeConnectivity';

const queryPlaceholder = () => screen.queryByText('KN', { includeHiddenElements: true });

async function renderFailedArtwork(networkState) {
  const connectivity = createFakeConnectivity();
  connectivity.setState(networkState);
  await render(
    <ServicesContext value={{ connectivity }}>
      <Artwork url="http://a.example/logo.png" className="size-12">
        <Text>KN</Text>
      </Artwork>
    </ServicesContext>
  );
  await fireEvent(screen.root.children[0], 'error', { nativeEvent: { error: 'offline' } });
  return connectivity;
}

it('loads a failed image again after a reconnect', async () => {
  const connectivity = await renderFailedArtwork({ isConnected: false });

  await act(() => connectivity.setState({ isConnected: true }));

  expect(queryPlaceholder()).toBeNull();
});

it('keeps the placeholder of a failed image when the connection is lost', async () => {
  const connectivity = await renderFailedArtwork({ isConnected: true });

  await act(() => connectivity.setState({ isConnected: false }));

  expect(queryPlaceholder()).not.toBeNull();
});
