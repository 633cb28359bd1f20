import { nanoid } from '@reduxjs/toolkit';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { REQUEST_SCHEMAS, sessionFields } from '@courtfolk/functions/domain';

import { getErrorCode } from '../../../api/errors';
import { useEditRequest } from '../../../forms/useEditRequest';
import { useValidatedForm } from '../../../forms/useValidatedForm';
import { useServices } from '../../../services/ServicesContext';
import { findCapacityErrors, findRuleErrors, findStartErrors, rebaseStart } from '../sessionFormRules';

function getDefaultValues(session) {
  return { ...pick(session, Object.keys(sessionFields)), sessionId: session.id, scope: 'single' };
}

/**
 * The Edit form of the live `session`. `baseSession` is the state that the user has seen. After a conflict it
 * advances, and `conflictingFieldNames` lists the fields whose input would replace another member's change.
 */
export function useSessionEditForm(session) {
  const { api } = useServices();
  const [requestId] = useState(nanoid);
  const [baseSession, setBaseSession] = useState(session);
  const [rejectedFieldNames, setRejectedFieldNames] = useState([]);

  function findEditErrors(values) {
    const { localStartDateTime, capacity } = values;
    // A session in progress has a past start, which is valid as long as it does not move.
    const isStartMoved = localStartDateTime !== baseSession.localStartDateTime;
    const startErrors = isStartMoved ? findStartErrors(localStartDateTime, session.timeZone) : [];
    return [
      ...startErrors,
      ...findCapacityErrors(capacity, session),
      ...findRuleErrors(values, session.seriesId !== null),
    ];
  }

  const form = useValidatedForm(REQUEST_SCHEMAS.updateSession, getDefaultValues(baseSession), findEditErrors);
  const input = useWatch({ control: form.control });
  const editRequest = useEditRequest(form, updateSession);

  /** Keeps what the user changed, and takes everything else from `latestSession`. */
  function rebaseForm(latestSession) {
    const edits = pick(form.getValues(), editRequest.listChangedFieldNames());
    const localStartDateTime = rebaseStart(form.getValues('localStartDateTime'), baseSession, latestSession);
    const defaultValues = getDefaultValues(latestSession);
    form.reset(defaultValues);
    form.reset({ ...defaultValues, ...edits, localStartDateTime }, { keepDefaultValues: true });
    setBaseSession(latestSession);
  }

  async function loadConflict({ fieldNames, revision }) {
    // The rejection can arrive before the listener's update.
    const latestSession = await api.fetchSession(session.id);
    if (latestSession) {
      // `fieldNames` covers no edit after `revision`, so those must still conflict.
      rebaseForm({ ...latestSession, revision });
      setRejectedFieldNames(names => [...new Set([...names, ...fieldNames])]);
    }
  }

  async function updateSession(fields) {
    try {
      await api.updateSession({
        ...fields,
        sessionId: session.id,
        baseRevision: baseSession.revision,
        requestId,
      });
    } catch (error) {
      if (getErrorCode(error) === 'edit-conflict') {
        await loadConflict(error.details);
      }
      throw error;
    }
  }

  return {
    ...editRequest,
    form,
    input,
    baseSession,
    conflictingFieldNames: rejectedFieldNames.filter(name => input[name] !== baseSession[name]),
    acceptChange: name => form.setValue(name, baseSession[name], { shouldDirty: true, shouldValidate: true }),
  };
}
