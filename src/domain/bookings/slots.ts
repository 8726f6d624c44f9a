import type { SlotResponse } from '@/http/generated/api.schemas';
import type { TownCalendar } from '@/utils/dates';

const CANCELLATION_NOTICE_MS = 2 * 60 * 60 * 1000;
const DAY_PARTS = [
  { name: 'morning', startHour: 0, endHour: 12 },
  { name: 'afternoon', startHour: 12, endHour: 16 },
  { name: 'evening', startHour: 16, endHour: 24 },
] as const;

export type SlotState = 'free' | 'taken' | 'mine' | 'maintenance';

export function getSlotState(slot: SlotResponse): SlotState {
  if (slot.isMaintenance) {
    return 'maintenance';
  }
  if (slot.isMine) {
    return 'mine';
  }
  return slot.isTaken ? 'taken' : 'free';
}

export function isSlotFree(slot: SlotResponse): boolean {
  return getSlotState(slot) === 'free';
}

/** Omits the slots that have started, also those that started after the server's response. */
export function filterFutureSlots(slots: SlotResponse[], now: number): SlotResponse[] {
  return slots.filter((slot) => !slot.isPast && Date.parse(slot.start) > now);
}

export function groupSlotsByDayPart(calendar: TownCalendar, slots: SlotResponse[]) {
  return DAY_PARTS.map(({ name, startHour, endHour }) => ({
    name,
    slots: slots.filter((slot) => {
      const hour = calendar.getMoment(slot.start).hour();
      return hour >= startHour && hour < endHour;
    }),
  })).filter((group) => group.slots.length > 0);
}

/** Returns the timestamp until which a resident can cancel a booking that begins at `start`. */
export function getCancellationDeadline(start: string): number {
  return Date.parse(start) - CANCELLATION_NOTICE_MS;
}
