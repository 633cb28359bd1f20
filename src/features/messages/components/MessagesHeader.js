import { SportBar } from '../../../components/SportBar';
import { useGroup } from '../../groups/GroupContext';
import { formatSessionStart, joinDetails } from '../../sessions/sessionFormats';

export function MessagesHeader({ session, currentTime }) {
  const { group } = useGroup();
  const subtitle = joinDetails(
    session.status === 'cancelled' && 'Cancelled',
    formatSessionStart(session, currentTime, 'date'),
    group.name,
  );
  return <SportBar sport={group.sport} title="Messages" subtitle={subtitle} />;
}
