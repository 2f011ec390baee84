export type StandInSubtitleAccount = {
  description: string;
  username: string;
  password: string;
  host: string;
  allowedDownloads: number;
};

export const SUBTITLE_API_KEY = 'seyir-dev-subtitle-key';

export const SUBTITLE_ACCOUNT: StandInSubtitleAccount = {
  description: 'OpenSubtitles, 200 downloads a day',
  username: 'deniz',
  password: 'seyir-subtitles',
  host: 'vip-api.opensubtitles.com',
  allowedDownloads: 1000,
};

export const FREE_SUBTITLE_ACCOUNT: StandInSubtitleAccount = {
  description: 'OpenSubtitles, 20 downloads a day',
  username: 'free',
  password: 'seyir-subtitles',
  host: 'api.opensubtitles.com',
  allowedDownloads: 20,
};

export const SUBTITLE_ACCOUNTS = [SUBTITLE_ACCOUNT, FREE_SUBTITLE_ACCOUNT];
