import { useSelector } from 'react-redux';

import { countLocalDaysBetween } from '@courtfolk/functions/domain';

import { Banner } from '../components/Banner';
import { useCurrentTime } from '../hooks/timeHooks';
import { formatLocalDateTime } from '../utils/dateFormats';
import { convertToPhoneDateTime } from '../utils/phoneTime';
import { selectIsOffline, selectLastSyncTime } from './connectionSlice';

function formatOfflineMessage(lastSyncTime, currentTime) {
  if (lastSyncTime === null) {
    return "You're offline.";
  }
  const syncDateTime = convertToPhoneDateTime(lastSyncTime);
  const isToday = countLocalDaysBetween(syncDateTime, convertToPhoneDateTime(currentTime)) === 0;
  return `You're offline. Last updated ${formatLocalDateTime(syncDateTime, isToday ? 'time' : 'monthDay')}.`;
}

export function OfflineBanner({ style }) {
  const isOffline = useSelector(selectIsOffline);
  const lastSyncTime = useSelector(selectLastSyncTime);
  const currentTime = useCurrentTime();
  return (
    isOffline && (
      <Banner
        icon="cloud-off-outline"
        message={formatOfflineMessage(lastSyncTime, currentTime)}
        style={style}
      />
    )
  );
}
