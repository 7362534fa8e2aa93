import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

export function Problem({ error, retry }: { error: Error | null; retry?: () => unknown }) {
  if (!error) return null;
  return (
    <p role="alert" className="notice bad">
      {error.message}
      {retry && (
        <button type="button" className="outline small" onClick={() => retry()}>
          Try again
        </button>
      )}
    </p>
  );
}

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };
  children(data: Data): ReactNode;
}

/** A failed refresh is reported above what was already read, which stays. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: LoadedProps<Data>) {
  return (
    <>
      <Problem error={error} retry={refetch} />
      {data === undefined ? !error && <p aria-busy="true">Loading…</p> : children(data)}
    </>
  );
}
