/** `K7MQ 2XHD`. The server ignores the space. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

/** The screen on which a signed-in user redeems `code`. */
export function buildJoinPath(code: string): string {
  return `/memberships/new?code=${encodeURIComponent(code)}`;
}
