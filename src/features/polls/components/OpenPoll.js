import maxBy from 'lodash/maxBy';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { canManageSession, formatDuration, isPollDayAvailable, SPORTS } from '@courtfolk/functions/domain';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CollapsingHeaderProvider } from '../../../components/CollapsingHeaderProvider';
import { MenuButton } from '../../../components/MenuButton';
import { Pill } from '../../../components/Pill';
import { Screen } from '../../../components/Screen';
import { ScreenBody } from '../../../components/ScreenBody';
import { SportHeader } from '../../../components/SportHeader';
import { HEADER_MAX_FONT_SCALE } from '../../../components/sportHeaderParts';
import { Text } from '../../../components/Text';
import { selectIsOffline } from '../../../connection/connectionSlice';
import { RequestDialog } from '../../../connection/RequestDialog';
import { useServices } from '../../../services/ServicesContext';
import { useGroup } from '../../groups/GroupContext';
import { joinDetails } from '../../sessions/sessionFormats';
import { formatPickOutcome, formatPollDay, formatPollTime } from '../pollFormats';
import { PollVotes } from './PollVotes';

function PollHeader({ poll, actions }) {
  const { group } = useGroup();
  const { label, icon } = SPORTS[group.sport];
  const title = 'Which days work?';
  const details = joinDetails(
    formatPollTime(poll),
    formatDuration(poll.durationMin),
    poll.venue.name,
    group.name,
  );
  return (
    <SportHeader
      sport={group.sport}
      actions={actions}
      badges={<Pill tone="overlay" icon={icon} label={label} />}
      compactTitle={title}
      compactSubtitle={details}
    >
      <Text role="heading" variant="display" color="onSport">
        {title}
      </Text>
      <Text variant="caption" color="onSportMuted" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
        {details}
      </Text>
    </SportHeader>
  );
}

export function OpenPoll({ poll, currentTime }) {
  const { api } = useServices();
  const canManage = canManageSession(poll, useGroup().membership);
  const isOffline = useSelector(selectIsOffline);
  const [dateToPick, setDateToPick] = useState(null);
  const [isCancelling, setIsCancelling] = useState(false);
  const availableDays = poll.days.filter(day => isPollDayAvailable(day, currentTime));
  const bestDay = maxBy(availableDays, day => day.userIds.length);
  const dayToPick = availableDays.find(({ localDate }) => localDate === dateToPick);
  const pickDay = day => setDateToPick(day.localDate);

  const menuActions = [
    ...availableDays.map(day => ({
      label: `Pick ${formatPollDay(poll, day)}`,
      icon: 'calendar-check-outline',
      onPress: () => pickDay(day),
    })),
    {
      label: 'Cancel poll',
      icon: 'calendar-remove-outline',
      isDestructive: true,
      onPress: () => setIsCancelling(true),
    },
  ];
  const footer = (
    <>
      <Text variant="caption" color="textMuted" align="center">
        {formatPickOutcome(poll, bestDay)}
      </Text>
      <Button label={`Pick ${formatPollDay(poll, bestDay)}`} onPress={() => pickDay(bestDay)} />
    </>
  );

  return (
    <Screen hasArtHeader>
      <CollapsingHeaderProvider>
        <PollHeader
          poll={poll}
          actions={canManage && <MenuButton label="Poll options" title="Find a day" actions={menuActions} />}
        />
        <ScreenBody gap="sm" footer={canManage && footer}>
          {isOffline && (
            <Banner icon="cloud-off-outline" message="You're offline. Voting needs a connection." />
          )}
          {poll.note !== '' && <Banner icon="text" message={poll.note} />}
          <PollVotes poll={poll} currentTime={currentTime} onPickDay={canManage && pickDay} />
        </ScreenBody>
      </CollapsingHeaderProvider>
      {dayToPick && (
        <RequestDialog
          icon="calendar-check-outline"
          tone="primary"
          title={`Play on ${formatPollDay(poll, dayToPick)}?`}
          message={`${formatPickOutcome(poll, dayToPick)} Everyone will be told.`}
          confirmLabel="Create session"
          sendRequest={() => api.closePoll({ pollId: poll.id, localDate: dateToPick })}
          onClose={() => setDateToPick(null)}
        />
      )}
      {isCancelling && (
        <RequestDialog
          icon="calendar-remove-outline"
          title="Cancel this poll?"
          message="Those who ticked a day will be told."
          confirmLabel="Cancel poll"
          cancelLabel="Keep it"
          sendRequest={() => api.closePoll({ pollId: poll.id, localDate: null })}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Screen>
  );
}
