import { falseAlarmHandler } from './falseAlarmHandler';
import { gateRecordHandler } from './gateRecordHandler';
import { messageHandler } from './messageHandler';
import { panicHandler } from './panicHandler';
import type { QueueHandler, QueueKind } from './types';

export const QUEUE_HANDLERS: { [Kind in QueueKind]: QueueHandler<Kind> } = {
  message: messageHandler,
  panic: panicHandler,
  falseAlarm: falseAlarmHandler,
  gateRecord: gateRecordHandler,
};
