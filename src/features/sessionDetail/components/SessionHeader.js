import { formatConfirmedCount, formatDuration, SPORTS } from '@courtfolk/functions/domain';

import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { SportHeader } from '../../../components/SportHeader';
import { HEADER_MAX_FONT_SCALE } from '../../../components/sportHeaderParts';
import { Text } from '../../../components/Text';
import { useIsCompactLayout } from '../../../hooks/accessibilityHooks';
import { formatLocalDateTime } from '../../../utils/dateFormats';
import { useGroup } from '../../groups/GroupContext';
import { PhasePill } from '../../sessions/components/PhasePill';
import {
  formatHeadcount,
  formatNonLocalTimeZone,
  formatSessionStart,
  getDayName,
  isInEarlierYear,
  joinDetails,
} from '../../sessions/sessionFormats';
import { SessionActions } from './SessionActions';

export function SessionHeader({ session, currentTime }) {
  const { group } = useGroup();
  const { label: sportLabel, icon: sportIcon } = SPORTS[group.sport];
  const isDateInHeading = Boolean(getDayName(session, currentTime)) || isInEarlierYear(session, currentTime);
  const headcount = useIsCompactLayout() ? formatConfirmedCount(session) : formatHeadcount(session);
  const title = formatSessionStart(session, currentTime, 'weekday');
  return (
    <SportHeader
      sport={group.sport}
      actions={<SessionActions session={session} currentTime={currentTime} />}
      badges={<Pill tone="overlay" icon={sportIcon} label={sportLabel} />}
      compactTitle={title}
      compactSubtitle={session.status === 'cancelled' ? 'Cancelled' : headcount}
    >
      <Row isWrapping>
        {session.seriesId && <Pill tone="overlay" icon="repeat" label="Weekly" />}
        <PhasePill session={session} currentTime={currentTime} />
      </Row>
      <Text role="heading" variant="display" color="onSport">
        {title}
      </Text>
      <Text variant="caption" color="onSportMuted" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
        {joinDetails(
          formatNonLocalTimeZone(session),
          !isDateInHeading && formatLocalDateTime(session.localStartDateTime, 'monthDay'),
          formatDuration(session.durationMin),
          `ends ${formatLocalDateTime(session.localEndDateTime, 'time')}`,
          group.name,
        )}
      </Text>
    </SportHeader>
  );
}
