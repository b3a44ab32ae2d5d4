import { once } from 'node:events';
import { createServer } from 'node:http';

import { createAuthenticatedClient } from './client';

let server, client, handleRefresh, onSessionEnd;

function sendJson(response, status, body) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

const sendUnauthorized = (response) => sendJson(response, 401, { error: 'unauthorized' });

beforeEach(async () => {
  handleRefresh = jest.fn((response) => sendJson(response, 200, { access_token: 'fresh' }));
  onSessionEnd = jest.fn();
  server = createServer((request, response) => {
    if (request.url === '/auth/refresh') handleRefresh(response);
    else if (request.headers.authorization === 'Bearer fresh') sendJson(response, 200, {});
    else sendUnauthorized(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  client = createAuthenticatedClient({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    tokens: { access_token: 'expired', refresh_token: 'refresh' },
    onTokensChange: jest.fn(),
    onSessionEnd,
  });
});
afterEach(() => {
  server.close();
});

test('concurrent 401 responses share one refresh', async () => {
  await Promise.all([client.get('/first'), client.get('/second'), client.post('/third', {})]);

  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

test('a refused refresh ends the session', async () => {
  handleRefresh.mockImplementation(sendUnauthorized);

  await expect(client.get('/account')).rejects.toMatchObject({ code: 'unauthorized' });
  expect(onSessionEnd).toHaveBeenCalledTimes(1);
});

test('a network failure during a refresh keeps the session', async () => {
  handleRefresh.mockImplementation((response) => response.destroy());

  await expect(client.get('/account')).rejects.toMatchObject({ code: 'network' });
  expect(onSessionEnd).not.toHaveBeenCalled();
});
