import HapticFeedback from 'react-native-haptic-feedback';

export const hapticService = {
  triggerLightImpact: () => HapticFeedback.trigger('impactLight'),
};
