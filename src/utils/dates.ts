import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import 'moment/locale/uk';

/** An ISO 8601 instant, or a calendar day (`2027-05-20`) or month (`2027-05`) in the town. */
export type DateInput = string | number;

export const DAY_FORMAT = 'YYYY-MM-DD';
export const MONTH_FORMAT = 'YYYY-MM';
const TIME_FORMAT = 'HH:mm';

export interface DayNames {
  today: string;
  yesterday: string;
  tomorrow: string;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the day of `timestamp` in the phone's timezone, for controls that work in it. */
export function formatDeviceDay(timestamp: number): string {
  return moment(timestamp).format(DAY_FORMAT);
}

/** Returns the `HH:mm` times of a day, `stepMinutes` apart. */
export function listTimes(stepMinutes: number): string[] {
  return Array.from({ length: (24 * 60) / stepMinutes }, (_item, index) =>
    moment
      .utc(0)
      .add(index * stepMinutes, 'minutes')
      .format(TIME_FORMAT),
  );
}

/** Formats and computes dates in the town's timezone, whatever the phone's is. */
export class TownCalendar {
  constructor(
    private readonly timezone: string,
    private readonly language: string,
    private readonly dayNames: DayNames,
  ) {}

  getMoment(value: DateInput = Date.now()): moment.Moment {
    return moment.tz(value, this.timezone).locale(this.language);
  }

  /** Returns the `YYYY-MM-DD` day of `value`, by default today. */
  getDay(value?: DateInput): string {
    return this.getMoment(value).format(DAY_FORMAT);
  }

  addDays(day: string, dayCount: number): string {
    return this.getMoment(day).add(dayCount, 'days').format(DAY_FORMAT);
  }

  /** Returns the ISO instant of the `HH:mm` wall-clock `time` on `day`. */
  getInstant(day: string, time = '00:00'): string {
    return this.getMoment(`${day}T${time}`).toISOString();
  }

  /** `18:00` */
  formatTime(value: DateInput): string {
    return this.getMoment(value).format(TIME_FORMAT);
  }

  /** `20 May`, with the year unless it is the current one. */
  formatDate(value: DateInput): string {
    const date = this.getMoment(value);
    return date.format(date.isSame(this.getMoment(), 'year') ? 'D MMMM' : 'D MMMM YYYY');
  }

  /** `Today`, `Yesterday`, `Tomorrow` or the date. */
  formatDay(value: DateInput): string {
    const dayOffset = moment.utc(this.getDay(value)).diff(moment.utc(this.getDay()), 'days');
    const { yesterday, today, tomorrow } = this.dayNames;
    return [yesterday, today, tomorrow][dayOffset + 1] ?? this.formatDate(value);
  }

  /** `Today, 18:00` */
  formatDateTime(value: DateInput): string {
    return `${this.formatDay(value)}, ${this.formatTime(value)}`;
  }

  /** `Today, 18:00–19:00`, or both days if they differ. */
  formatRange(start: DateInput, end: DateInput): string {
    return this.getDay(start) === this.getDay(end)
      ? `${this.formatDateTime(start)}–${this.formatTime(end)}`
      : `${this.formatDateTime(start)} – ${this.formatDateTime(end)}`;
  }

  /** `April 2027` */
  formatMonth(value: DateInput): string {
    return capitalizeText(this.getMoment(value).format('MMMM YYYY'));
  }

  /** `2 hours ago` within a day, and the day after that. */
  formatAge(value: DateInput): string {
    const now = this.getMoment();
    const instant = moment.min(this.getMoment(value), now);
    return now.diff(instant, 'hours') < 21 ? instant.from(now) : this.formatDay(value);
  }
}
