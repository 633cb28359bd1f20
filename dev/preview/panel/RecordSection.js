import { useQuery } from '@tanstack/react-query';

const VISIBLE_RECORD_COUNT = 4;

/** Polls `fetchRecords`, which returns records oldest first, and lists the latest ones. */
export function RecordSection({ title, emptyText, fetchRecords, RecordComponent }) {
  const { data: records = [], error } = useQuery({ queryKey: [title], queryFn: () => fetchRecords() });
  const latestRecords = records.slice(-VISIBLE_RECORD_COUNT).reverse();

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
