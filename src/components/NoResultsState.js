import { EmptyState } from './EmptyState';

export function NoResultsState({ onClear }) {
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title="No matches"
      message="Check the spelling or try fewer letters."
      action={{ label: 'Show all', onPress: onClear }}
    />
  );
}
