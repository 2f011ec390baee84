// Lets several checkouts run side by side. The prefix makes Metro inline the value in the preview.
const PORT_OFFSET = Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0);

export const PORTS = {
  metro: 8081 + PORT_OFFSET,
  provider: 8082 + PORT_OFFSET,
  previewStorage: 8083 + PORT_OFFSET,
  tmdb: 8084 + PORT_OFFSET,
  subtitles: 8085 + PORT_OFFSET,
};
