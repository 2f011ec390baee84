import { VideoAirPlayButton } from 'expo-video';

export function AirPlayButton({ color, activeColor }: { color: string; activeColor: string }) {
  return (
    <VideoAirPlayButton
      tint={color}
      activeTint={activeColor}
      prioritizeVideoDevices
      style={{ width: '100%', height: '100%' }}
    />
  );
}
