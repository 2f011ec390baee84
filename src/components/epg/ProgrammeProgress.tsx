import type { TimeRange } from '~/iptv/xmltv/programmes';

import { ProgressBar } from '../common/ProgressBar';

type Props = { programme: TimeRange; nowSec: number };

export function ProgrammeProgress({ programme: { startSec, endSec }, nowSec }: Props) {
  return <ProgressBar ratio={(nowSec - startSec) / (endSec - startSec)} />;
}
