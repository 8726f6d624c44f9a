import * as Sentry from '@sentry/react-native';

/** Keeps the stack and the user id of `event`, and drops every field that can quote user data. */
export function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const values = event.exception?.values?.map((exception) => ({ ...exception, value: undefined }));
  return {
    ...event,
    exception: { values },
    user: event.user?.id ? { id: event.user.id } : undefined,
    breadcrumbs: undefined,
    extra: undefined,
    message: undefined,
    request: undefined,
  };
}

export function startCrashReports(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (dsn) {
    Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: redactEvent });
  }
}

export function setCrashReportUser(userId: string | null): void {
  Sentry.setUser(userId ? { id: userId } : null);
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
