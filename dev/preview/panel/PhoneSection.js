import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { DEEP_LINK_PREFIX } from '@courtfolk/functions/domain';

const PERMISSION_LABELS = { undetermined: 'Not asked', granted: 'Allowed', denied: 'Denied' };

export function PhoneSection({ launchApp, getPhoneControls }) {
  const [link, setLink] = useState(`${DEEP_LINK_PREFIX}invite/`);
  const permissionQuery = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => getPhoneControls()?.getNotificationPermission() ?? null,
  });

  function changePermission(status) {
    getPhoneControls()?.setNotificationPermission(status);
    permissionQuery.refetch();
  }

  return (
    <section>
      <h2>Phone</h2>
      <label htmlFor="link">Link</label>
      <input id="link" value={link} onChange={event => setLink(event.target.value.trim())} />
      <div className="row">
        <button onClick={() => getPhoneControls()?.openLink(link)}>Open</button>
        <button onClick={() => launchApp({ link })}>Open from a cold start</button>
      </div>
      <p id="permission-label">Notification permission</p>
      <div className="row" role="group" aria-labelledby="permission-label">
        {Object.entries(PERMISSION_LABELS).map(([status, label]) => (
          <button
            key={status}
            aria-pressed={status === permissionQuery.data}
            onClick={() => changePermission(status)}
          >
            {label}
          </button>
        ))}
      </div>
    </section>
  );
}
