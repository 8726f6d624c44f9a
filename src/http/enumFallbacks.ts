import type { ENUM_VALUES } from './generated/responseIndex';

type EnumFallbacks = {
  [Name in keyof typeof ENUM_VALUES]: (typeof ENUM_VALUES)[Name][number] | 'other';
};

/**
 * What the app reads in place of an enum value that only a newer server knows. Choose the value
 * that is safest to act on. If every value would mislead, choose `other` and run
 * `npm run api:generate`, which adds it to the enum's type in responses.
 */
export const ENUM_FALLBACKS = {
  AdjustmentReason: 'other',
  AlarmMode: 'unknown',
  BalanceColumnType: 'ignored',
  BankTransactionStatus: 'posted',
  BatchSource: 'import',
  BillColumnType: 'ignored',
  BillStatus: 'unpaid',
  BookingKind: 'slot',
  BookingStatus: 'booked',
  BorrowStatus: 'requested',
  CalculationUnit: 'm3',
  CameraZone: 'public',
  CarColumnType: 'ignored',
  CompanyStatus: 'pending',
  DocumentGroup: 'other',
  EntryReason: 'other',
  // A guard must not admit anyone on a status that the app cannot read.
  EntryRequestStatus: 'expired',
  EntryType: 'adjustment',
  EventCategory: 'other',
  EventStatus: 'scheduled',
  HouseColumnType: 'ignored',
  // Reads as the incident's type.
  IncidentKind: 'other',
  IncidentStatus: 'open',
  InviteStatus: 'expired',
  Language: 'uk',
  MeterColumnType: 'ignored',
  MeterUtility: 'other',
  MeterZone: 'day',
  NotificationCategory: 'news',
  OutageKind: 'other',
  // getOutageStatus advances it by the outage's times.
  OutageStatus: 'planned',
  PassKind: 'guest',
  PassRefusalReason: 'revoked',
  PassStatus: 'revoked',
  PassType: 'one_time',
  PaymentMethod: 'other',
  PaymentStatus: 'pending',
  PollStatus: 'closed',
  ProblemSeverity: 'error',
  ReportReason: 'other',
  ReportStatus: 'open',
  RequestCategory: 'other',
  RequestPriority: 'normal',
  RequestStatus: 'in_progress',
  ReviewReason: 'other',
  Role: 'resident',
  SecurityEventSource: 'hub',
  // Sounds the guard's siren.
  SecurityEventType: 'alarm',
  ServiceIcon: 'other',
  ServiceOrderStatus: 'new',
  SharedItemKind: 'tool',
  SiaStatus: 'offline',
  StatementColumnType: 'ignored',
  TariffBasis: 'fixed',
  TariffStatus: 'superseded',
  UnmatchedReason: 'uncertain_house',
  Utility: 'other',
} as const satisfies EnumFallbacks;
