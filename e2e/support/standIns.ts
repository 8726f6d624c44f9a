import { STAND_IN_URL } from './stack';

/** Posts `body` to a control route of the stand-ins, such as the hub's `behaviour`. */
export async function controlStandIn(path: string, body: object): Promise<void> {
  const response = await fetch(STAND_IN_URL + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`POST ${path} answered HTTP ${response.status}`);
  }
}
