import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

export function formatInviteExpiry({ expiresAt }, currentTime) {
  return expiresAt > currentTime ? `Expires in ${formatDistanceStrict(expiresAt, currentTime)}` : 'Expired';
}
