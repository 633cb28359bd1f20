import { useNavigation } from '@react-navigation/native';

import { EmptyState } from './EmptyState';

export function UnavailableState({ message }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="link-variant-off"
      tone="neutral"
      title="No longer available"
      message={message}
      action={{ label: 'Back to Groups', onPress: () => navigation.popToTop() }}
    />
  );
}
