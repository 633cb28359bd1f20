import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { runAndFlush } from './clock';

function sendEvent(element, eventName, ...eventData) {
  return runAndFlush(() => fireEvent(element, eventName, ...eventData));
}

export function pressControl(role, name) {
  return sendEvent(screen.getByRole(role, { name }), 'press');
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressTab(name) {
  return pressControl('tab', name);
}

/** Presses each button in turn. */
export async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

/** Replaces the text of the field `label`, as a paste does. */
export function enterText(label, text) {
  return sendEvent(screen.getByLabelText(label), 'changeText', text);
}

export function blurField(label) {
  return sendEvent(screen.getByLabelText(label), 'blur');
}

export function pressReturnKey(label) {
  return sendEvent(screen.getByLabelText(label), 'submitEditing');
}

/** Presses the system's back button on Android, and the button `iosButtonName` on iOS. */
export function navigateBack(iosButtonName) {
  return Platform.OS === 'ios'
    ? pressButton(iosButtonName)
    : runAndFlush(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

function getPicker(label) {
  // The sheet around an iOS wheel has the same label.
  return screen.getAllByLabelText(label).find(element => element.props.items);
}

/** Returns the option labels of the mounted native Picker `label`. */
export function getPickerOptions(label) {
  return getPicker(label).props.items.map(item => item.label);
}

/** Sends the native event of the iOS wheel or the Android dialog to the mounted Picker `label`. */
export function pickOption(label, optionLabel) {
  const index = getPickerOptions(label).indexOf(optionLabel);
  const picker = getPicker(label);
  return Platform.OS === 'ios'
    ? sendEvent(picker, 'change', { nativeEvent: { newIndex: index } })
    : sendEvent(picker, 'select', { nativeEvent: { position: index } });
}

/** Chooses an option of a form's Picker field, whose wheel iOS shows in a sheet. */
export async function selectOption(label, optionLabel) {
  if (Platform.OS === 'ios') {
    await pressButton(new RegExp(`^${label}: `));
    await pickOption(label, optionLabel);
    await pressButton('Done');
  } else {
    await pickOption(label, optionLabel);
  }
}

/** `localTime` is "HH:mm". */
export async function pickStartTime(localTime) {
  await pressButton(/^Start time: /);
  await sendEvent(screen.getByLabelText('time picker'), 'confirm', new Date(`2001-01-01T${localTime}`));
}

/** `localDate` is "YYYY-MM-DD". */
export async function pickDate(localDate) {
  await pressButton(/open calendar$/);
  await sendEvent(screen.getByLabelText('date picker'), 'confirm', new Date(`${localDate}T00:00`));
}

/** Scrolls the list that contains `element`. FlashList's mock measures rows as 100 high and the list as 900. */
export function scrollList(element, offsetY) {
  return sendEvent(element, 'scroll', {
    nativeEvent: {
      contentOffset: { x: 0, y: offsetY },
      contentSize: { width: 400, height: offsetY + 900 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}
