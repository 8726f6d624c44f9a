import { falseAlarmHandler } from './falseAlarmHandler';
import { messageHandler } from './messageHandler';
import { panicHandler } from './panicHandler';
import { passEntryHandler } from './passEntryHandler';
import type { QueueHandler, QueueKind } from './types';

export const QUEUE_HANDLERS: { [Kind in QueueKind]: QueueHandler<Kind> } = {
  message: messageHandler,
  panic: panicHandler,
  falseAlarm: falseAlarmHandler,
  passEntry: passEntryHandler,
};
