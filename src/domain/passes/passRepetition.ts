import type { PassCreate, PassResponse } from '@/http/generated/api.schemas';
import type { TownCalendar } from '@/utils/dates';

export const MAX_DAYS_AHEAD = 365;
const DAY_MS = 24 * 3_600_000;
const MAX_RECENT_GUEST_COUNT = 3;

type Period = Pick<PassCreate, 'validFrom' | 'validTo' | 'validThrough'>;

function isQuickPass({ kind }: PassResponse): boolean {
  return kind === 'taxi' || kind === 'courier';
}

/** Returns a period like that of `pass`, starting at `now`. An empty one is the server's default. */
export function repeatPeriod(pass: PassResponse, calendar: TownCalendar, now: number): Period {
  if (!pass.validTo) {
    return {};
  }
  const end = Date.parse(pass.validTo);
  if (pass.type === 'permanent') {
    const firstDay = calendar.getMoment(pass.validFrom).startOf('day');
    const dayCount = Math.min(calendar.getMoment(end - 1).diff(firstDay, 'days'), MAX_DAYS_AHEAD);
    return { validThrough: calendar.addDays(calendar.getDay(now), dayCount) };
  }
  const duration = Math.min(end - Date.parse(pass.validFrom), MAX_DAYS_AHEAD * DAY_MS);
  return isQuickPass(pass) || duration === DAY_MS
    ? {}
    : { validFrom: new Date(now).toISOString(), validTo: new Date(now + duration).toISOString() };
}

/** Returns the latest pass of each recent guest who has none now, unless it was revoked. */
export function listRecentGuests(past: PassResponse[], active: PassResponse[]): PassResponse[] {
  const seenNames = new Set(active.map(({ guestName }) => guestName));
  return past
    .filter((pass) => {
      const { guestName, status } = pass;
      const isLatest = !seenNames.has(guestName);
      seenNames.add(guestName);
      return isLatest && !!guestName && !isQuickPass(pass) && status !== 'revoked';
    })
    .slice(0, MAX_RECENT_GUEST_COUNT);
}
