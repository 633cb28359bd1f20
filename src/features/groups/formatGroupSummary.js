import { formatCount, SPORTS } from '@courtfolk/functions/domain';

/** Returns "Squash · 6 members". */
export function formatGroupSummary(group) {
  return `${SPORTS[group.sport].label} · ${formatCount(group.memberCount, 'member')}`;
}
