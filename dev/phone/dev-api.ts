export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? '/api';

export async function post<Answer>(path: string, body: object): Promise<Answer> {
  const response = await fetch(API_URL + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${path} answered ${response.status}`);
  return response.json();
}
