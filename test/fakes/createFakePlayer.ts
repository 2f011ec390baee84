import { useEffect } from 'react';

export function createFakePlayer() {
  const player = { engines: { native: FakeEngine }, props: null };

  function FakeEngine(props) {
    useEffect(() => {
      player.props = props;
      return () => {
        player.props = null;
      };
    });
    return null;
  }

  return player;
}
