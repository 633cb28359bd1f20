import { useState } from 'react';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';

import { formatOnMyWayMessage, LATE_MINUTES_OPTIONS } from '@courtfolk/functions/domain';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Note } from '../../../components/Note';
import { OptionPicker } from '../../../components/OptionPicker';
import { PickerSelect } from '../../../components/PickerSelect';
import { Sheet } from '../../../components/Sheet';
import { removeRetryToasts } from '../../../components/toasts';
import { useApiMutation } from '../../../connection/useApiMutation';
import { useServices } from '../../../services/ServicesContext';
import { selectProfile } from '../../profile/profileSlice';

const LATENESS_OPTIONS = LATE_MINUTES_OPTIONS.map(value => ({
  value,
  label: value === 0 ? 'On time' : `${value} minutes late`,
}));

const COOLDOWN_MESSAGE =
  'Not sent. You can tell the group once every 5 minutes, even if you have changed your answer since.';

export function SafetyNotice() {
  return <Note justify="center" icon="steering" message="Never use the app while driving." />;
}

export function OnMyWaySheet({ sessionId, initialLateMinutes, onClose }) {
  const { api } = useServices();
  const { displayName } = useSelector(selectProfile);
  const [lateMinutes, setLateMinutes] = useState(initialLateMinutes);
  const [isCooldownRejected, setIsCooldownRejected] = useState(false);
  const sendMutation = useApiMutation(api.sendOnMyWay, {
    getSuccessMessage: () => "The group knows you're on your way.",
    onSuccess: onClose,
    // Answering Out deletes the record but not the interval, so only the server knows that it still runs.
    errorHandlers: { 'on-my-way-cooldown': () => setIsCooldownRejected(true) },
  });

  function changeLateness(nextLateMinutes) {
    removeRetryToasts();
    setLateMinutes(nextLateMinutes);
  }

  const pickerProps = {
    label: 'Lateness',
    options: LATENESS_OPTIONS,
    value: lateMinutes,
    onChange: changeLateness,
  };

  return (
    <Sheet title="On my way" subtitle="How late will you be?" onClose={onClose}>
      {Platform.OS === 'ios' ? (
        <OptionPicker {...pickerProps} />
      ) : (
        <PickerSelect leading={<Icon name="clock-outline" color="textMuted" />} {...pickerProps} />
      )}
      {isCooldownRejected ? (
        <Banner tone="warning" icon="timer-sand" message={COOLDOWN_MESSAGE} />
      ) : (
        <Banner
          tone="primary"
          icon="bell-ring-outline"
          message={`The group will see: “${formatOnMyWayMessage(displayName, lateMinutes)}”`}
        />
      )}
      <Button
        label="Let the group know"
        isLoading={sendMutation.isPending}
        onPress={() => sendMutation.submit({ sessionId, lateMinutes })}
      />
      <SafetyNotice />
    </Sheet>
  );
}
