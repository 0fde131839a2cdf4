import type { UseQueryResult } from '@tanstack/react-query';

import { ErrorState } from './ErrorState';
import { NotFoundState } from './NotFoundState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { Skeleton } from './Skeleton';

export interface QueryFallbackScreenProps {
  query: Pick<UseQueryResult, 'status' | 'refetch'>;
  /** What the screen would show, such as "goal". */
  subject: string;
}

/** The screen for a query that has no data: loading, failed, or succeeded and found nothing. */
export function QueryFallbackScreen({ query, subject }: QueryFallbackScreenProps) {
  return (
    <Screen>
      <ScreenHeader />
      {query.status === 'pending' && <Skeleton />}
      {query.status === 'error' && (
        <ErrorState title={`Couldn't load this ${subject}`} onRetry={() => void query.refetch()} />
      )}
      {query.status === 'success' && <NotFoundState title={`This ${subject} isn't here`} />}
    </Screen>
  );
}
