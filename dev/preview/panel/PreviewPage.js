import { useRef } from 'react';

import { fetchEmails, fetchPushes } from '../../devApiClient.mjs';
import { PhoneSection } from './PhoneSection';
import { EmailRecord, PushRecord, RecordSection, SystemRequestRecord } from './records';
import { SignInSection } from './SignInSection';

const APP_PATH = '/app.html';
// One new session emails every member of its group.
const EMAIL_COUNT = 40;

export function PreviewPage() {
  const frameRef = useRef(null);
  // Undefined while the frame is loading.
  const getPhoneControls = () => frameRef.current.contentWindow.phoneControls;

  function launchApp(launchParameters) {
    frameRef.current.contentWindow.location.replace(`${APP_PATH}?${new URLSearchParams(launchParameters)}`);
  }

  return (
    <main>
      <iframe ref={frameRef} title="Courtfolk" src={APP_PATH} />
      <aside>
        <header>
          <h1>Courtfolk preview</h1>
          <p>The phone app on the local emulators. This panel is not part of the app.</p>
        </header>
        <div className="column">
          <SignInSection launchApp={launchApp} />
          <PhoneSection launchApp={launchApp} getPhoneControls={getPhoneControls} />
        </div>
        <div className="column">
          <RecordSection
            title="Emails"
            emptyText="Sign-in codes, invitations and session emails appear here. Their links work."
            fetchRecords={fetchEmails}
            RecordComponent={EmailRecord}
            recordCount={EMAIL_COUNT}
          />
          <RecordSection
            title="Pushes"
            emptyText="Pushes go to users who have signed in on a phone."
            fetchRecords={fetchPushes}
            RecordComponent={PushRecord}
          />
          <RecordSection
            title="Shared by the app"
            emptyText="Invites, line-ups, calendar files and directions appear here."
            fetchRecords={() => getPhoneControls()?.getSystemRequests() ?? []}
            RecordComponent={SystemRequestRecord}
          />
        </div>
      </aside>
    </main>
  );
}
