const RECORD_ID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** True if the open route is `path`, with each parameter of the query string of `path`. */
export function isPathOpen(
  path: string,
  pathname: string,
  params: Record<string, unknown>,
): boolean {
  const [expectedPathname, query] = path.split('?');
  const expectedParams = query?.split('&').map((pair) => pair.split('=')) ?? [];
  return (
    expectedPathname === pathname &&
    expectedParams.every(([name = '', value = '']) => params[name] === decodeURIComponent(value))
  );
}

/** True if `path` ends in the id of a record that the API `url` names. */
export function isPathOfRecord(path: string, url: string): boolean {
  const recordId = RECORD_ID_PATTERN.exec(path)?.[0];
  return !!recordId && url.includes(recordId);
}
