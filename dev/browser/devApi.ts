export const SERVER_URL = `${window.location.origin}/api`;

/** Calls one of the development server's own routes. With a body it is a POST. */
export async function callDevServer<Reply>(
  path: string,
  body?: object,
): Promise<Reply> {
  const response = await fetch(
    `${SERVER_URL}/dev${path}`,
    body && {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    },
  );
  const reply = await response.json();
  if (!response.ok) {
    throw new Error(reply.message);
  }
  return reply;
}
