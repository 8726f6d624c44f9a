import type { QueueItem, QueueKind } from './types';

export interface UnsentPanic {
  /** The latest press. */
  item: QueueItem<'panic'>;
  isFalseAlarm: boolean;
}

function filterItems<Kind extends QueueKind>(items: QueueItem[], kind: Kind): QueueItem<Kind>[] {
  return items.filter((item): item is QueueItem<Kind> => item.kind === kind);
}

export function findUnsentPanic(items: QueueItem[]): UnsentPanic | undefined {
  const item = filterItems(items, 'panic').pop();
  const isFalseAlarm = filterItems(items, 'falseAlarm').some(
    ({ payload }) => payload.panicClientId === item?.clientId,
  );
  return item && { item, isFalseAlarm };
}
