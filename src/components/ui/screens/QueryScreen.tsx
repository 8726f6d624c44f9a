import type { ReactNode } from 'react';

import { QueryView } from '@/components/ui/states/QueryView';
import type { QueryState } from '@/hooks/usePagedQuery';
import { isAccessError } from '@/http/errors';

import { ScrollContent } from './ScrollContent';
import { StackScreen } from './StackScreen';

interface QueryScreenProps<Data> {
  title: string;
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Returns the whole screen, with its own header and footer. */
  children: (data: Data) => ReactNode;
}

/** Shows the states of `query` under `title` until there is a record to build the screen from. */
export function QueryScreen<Data>({ title, query, skeleton, children }: QueryScreenProps<Data>) {
  if (query.data !== undefined && !isAccessError(query.error)) {
    return children(query.data);
  }
  return (
    <StackScreen title={title}>
      <ScrollContent>
        <QueryView query={query} skeleton={skeleton}>
          {children}
        </QueryView>
      </ScrollContent>
    </StackScreen>
  );
}
