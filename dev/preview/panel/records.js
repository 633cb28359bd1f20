import { useQuery } from '@tanstack/react-query';

import { formatCount } from '@courtfolk/functions/domain';

const DEFAULT_RECORD_COUNT = 4;

/** Polls `fetchRecords`, which returns records oldest first, and lists the latest ones. */
export function RecordSection({
  title,
  emptyText,
  fetchRecords,
  RecordComponent,
  recordCount = DEFAULT_RECORD_COUNT,
}) {
  const { data: records = [], error } = useQuery({ queryKey: [title], queryFn: () => fetchRecords() });
  const latestRecords = records.slice(-recordCount).reverse();

  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {error && <p role="alert">{error.message}</p>}
      {latestRecords.length === 0 && <p>{emptyText}</p>}
      {latestRecords.map(record => (
        <RecordComponent key={record.id} record={record} />
      ))}
    </section>
  );
}

function Record({ title, subtitle, isOpen = false, children }) {
  return (
    <details open={isOpen}>
      <summary>
        <strong>{title}</strong>
        <small>{subtitle}</small>
      </summary>
      <div className="content">{children}</div>
    </details>
  );
}

export function EmailRecord({ record }) {
  return (
    <Record title={record.subject} subtitle={`To ${record.recipients.join(', ')}`}>
      <iframe
        className="email"
        title={record.subject}
        loading="lazy"
        sandbox="allow-popups allow-popups-to-escape-sandbox"
        srcDoc={`<base target="_blank">${record.html}`}
      />
      <Record title="Plain text">{record.text}</Record>
    </Record>
  );
}

export function PushRecord({ record: { deviceIds, payload } }) {
  return (
    <Record title={payload.title} subtitle={`${payload.body} · ${formatCount(deviceIds.length, 'phone')}`}>
      {payload.deepLinkUrl}
    </Record>
  );
}

const DESCRIBERS_BY_REQUEST_TYPE = {
  shareText: ({ message }) => ({ title: 'Text', content: message }),
  shareFile: ({ fileName, mimeType, base64Content }) => ({
    title: 'File',
    content: (
      <a download={fileName} href={`data:${mimeType};base64,${base64Content}`}>
        {fileName}
      </a>
    ),
  }),
  openCalendarFeed: ({ url }) => ({ title: 'Calendar subscription', content: url }),
  openWebPage: ({ url }) => ({
    title: 'Browser',
    content: (
      <a href={url} target="_blank" rel="noreferrer">
        {url}
      </a>
    ),
  }),
  openMaps: ({ address }) => ({ title: 'Directions', content: address }),
  openSettings: () => ({ title: 'System settings', content: 'Change the permission under Phone.' }),
  displayNotification: ({ payload }) => ({ title: 'System notification', content: payload.title }),
};

export function SystemRequestRecord({ record }) {
  const { title, content } = DESCRIBERS_BY_REQUEST_TYPE[record.type](record);
  return (
    <Record title={title} isOpen>
      {content}
    </Record>
  );
}
