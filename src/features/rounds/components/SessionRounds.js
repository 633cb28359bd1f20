import intersection from 'lodash/intersection';
import keyBy from 'lodash/keyBy';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import {
  canManageSession,
  getGuests,
  isOnMyWayWindowOpen,
  MAX_ROUNDS_PER_SESSION,
  SPORTS,
} from '@courtfolk/functions/domain';

import { getErrorCodeMessage } from '../../../api/errorMessages';
import { Button, TextButton } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Note } from '../../../components/Note';
import { Screen } from '../../../components/Screen';
import { ScreenBody } from '../../../components/ScreenBody';
import { SportBar } from '../../../components/SportBar';
import { OfflineBanner } from '../../../connection/OfflineBanner';
import { RequestDialog } from '../../../connection/RequestDialog';
import { useApiMutation } from '../../../connection/useApiMutation';
import { useServices } from '../../../services/ServicesContext';
import { selectUserId } from '../../auth/authSlice';
import { useGroup } from '../../groups/GroupContext';
import { buildShortNames } from '../../members/buildShortNames';
import { FORMER_MEMBER_NAME } from '../../members/membersSlice';
import { formatRoundSize } from '../roundFormats';
import { getDefaultSetup, getSetupErrorCode, listCandidateIds } from '../roundSetup';
import { RoundCourts } from './RoundCourts';
import { RoundSetupFields } from './RoundSetupFields';
import { RoundStrip } from './RoundStrip';

/** Returns `getPlayer(playerId)` (see PlayerFace). A round keeps the names of guests who were removed since. */
function useRoundPlayers({ session, rounds, members }) {
  const userId = useSelector(selectUserId);
  const playersById = keyBy(
    [
      ...members.map(({ id, displayName }) => ({ id, name: displayName })),
      ...rounds.flatMap(({ guestNames }) => Object.entries(guestNames).map(([id, name]) => ({ id, name }))),
      ...getGuests(session),
    ],
    'id',
  );
  const shortNamesById = buildShortNames(Object.values(playersById));
  return id => ({
    id,
    name: playersById[id]?.name ?? FORMER_MEMBER_NAME,
    shortName: FORMER_MEMBER_NAME,
    ...shortNamesById[id],
    isCurrentUser: id === userId,
  });
}

/** The rounds of `session`. An organiser also sets up the next one and undoes the latest. */
export function SessionRounds({ session, rounds, members, currentTime }) {
  const { api } = useServices();
  const { group, membership } = useGroup();
  const getPlayer = useRoundPlayers({ session, rounds, members });
  const [editedSetup, setEditedSetup] = useState(null);
  const [selectedRoundId, setSelectedRoundId] = useState(null);
  const [roundToUndo, setRoundToUndo] = useState(null);
  const creation = useApiMutation(api.createRound);

  const lastRound = rounds.at(-1);
  const nextNumber = (lastRound?.roundNumber ?? 0) + 1;
  // A new or undone round replaces a setup or an earlier round that is on screen, whoever caused it.
  const [previousNextNumber, setPreviousNextNumber] = useState(nextNumber);
  if (previousNextNumber !== nextNumber) {
    setPreviousNextNumber(nextNumber);
    setEditedSetup(null);
    setSelectedRoundId(null);
  }
  const round = rounds.find(({ id }) => id === selectedRoundId) ?? lastRound;
  const canManage = canManageSession(session, membership) && isOnMyWayWindowOpen(session, currentTime);
  const isSettingUp = canManage && (editedSetup !== null || !lastRound);
  const candidateIds = listCandidateIds(session, { rounds, memberIds: members.map(({ id }) => id) });
  const chosenSetup = editedSetup ?? getDefaultSetup(session, { sport: group.sport, lastRound });
  const setup = { ...chosenSetup, playerIds: intersection(chosenSetup.playerIds, candidateIds) };
  const errorCode =
    nextNumber > MAX_ROUNDS_PER_SESSION
      ? 'invalid-round-number'
      : getSetupErrorCode(session, setup, currentTime);

  const actions = canManage && !isSettingUp && (
    <>
      <IconButton
        icon="undo"
        label="Undo the latest round"
        variant="onSport"
        onPress={() => setRoundToUndo(lastRound)}
      />
      <IconButton
        icon="account-multiple-outline"
        label="Change who's here"
        variant="onSport"
        onPress={() => setEditedSetup(setup)}
      />
    </>
  );
  const footer = canManage && (
    <>
      {errorCode && (
        <Note icon="alert-circle-outline" color="error" message={getErrorCodeMessage(errorCode)} />
      )}
      <Button
        label={isSettingUp ? `Start round ${nextNumber}` : 'Next round'}
        icon="shuffle-variant"
        isDisabled={errorCode !== null}
        isLoading={creation.isPending}
        onPress={() => creation.submit({ ...setup, sessionId: session.id, roundNumber: nextNumber })}
      />
      {isSettingUp && lastRound && (
        <TextButton label={`Back to round ${lastRound.roundNumber}`} onPress={() => setEditedSetup(null)} />
      )}
    </>
  );
  const shownRound = isSettingUp ? undefined : round;

  return (
    <Screen hasArtHeader>
      <SportBar
        sport={group.sport}
        title={shownRound ? `Round ${shownRound.roundNumber}` : `Mix ${SPORTS[group.sport].courtNoun}s`}
        subtitle={shownRound ? formatRoundSize(group.sport, shownRound) : group.name}
        actions={actions}
      />
      <ScreenBody gap={isSettingUp ? 'md' : 'xs'} footer={footer}>
        <OfflineBanner />
        {isSettingUp && (
          <RoundSetupFields
            setup={setup}
            candidates={candidateIds.map(getPlayer)}
            onChange={setEditedSetup}
          />
        )}
        {shownRound && (
          <>
            <RoundStrip
              rounds={rounds}
              selectedRound={shownRound}
              onSelect={({ id }) => setSelectedRoundId(id)}
            />
            <RoundCourts round={shownRound} getPlayer={getPlayer} />
          </>
        )}
        {!isSettingUp && !shownRound && (
          <EmptyState
            icon="shuffle-variant"
            title="No round yet"
            message="It shows here when an organiser starts one."
          />
        )}
      </ScreenBody>
      {roundToUndo && (
        <RequestDialog
          icon="undo"
          title={`Undo round ${roundToUndo.roundNumber}?`}
          message="It goes from every phone, and doesn't count towards anyone's turns."
          confirmLabel="Undo round"
          cancelLabel="Keep it"
          sendRequest={() => api.deleteRound({ roundId: roundToUndo.id })}
          onClose={() => setRoundToUndo(null)}
        />
      )}
    </Screen>
  );
}
