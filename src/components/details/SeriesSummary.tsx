import type { ReactNode } from 'react';

import type { Season } from '~/db/catalog/episodes';
import type { Series } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import type { TitleDetails } from '~/iptv/titleDetails';
import { SPECIALS_SEASON } from '~/playback/seriesProgress';

import { DetailHeading } from './DetailHeading';
import { Synopsis } from './Synopsis';
import { OfflineBanner } from '../common/OfflineBanner';

type Props = {
  series: Series;
  details: TitleDetails | null;
  hasBackdrop: boolean;
  seasons: Season[];
  /** Displayed between the heading and the synopsis. */
  children: ReactNode;
};

// Keeps the first episodes visible without scrolling.
const COLLAPSED_SYNOPSIS_LENGTH = 130;

/** Everything above the season picker. */
export function SeriesSummary({ series, details, hasBackdrop, seasons, children }: Props) {
  const { t } = useTranslator();
  const seasonCount = seasons.filter(({ season }) => season !== SPECIALS_SEASON).length;
  return (
    <>
      <DetailHeading
        item={series}
        details={details}
        hasBackdrop={hasBackdrop}
        lengthText={seasonCount > 0 ? t('catalog.seasonCount', { count: seasonCount }) : null}
      />
      {children}
      <OfflineBanner />
      {details?.synopsis ? (
        <Synopsis text={details.synopsis} collapsedLength={COLLAPSED_SYNOPSIS_LENGTH} />
      ) : null}
    </>
  );
}
