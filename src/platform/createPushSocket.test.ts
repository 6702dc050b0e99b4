import { createPushSocket } from './createPushSocket';

class MockWebSocket {
  static instances: MockWebSocket[] = [];
  onopen = () => {};
  onclose = (_event: { code: number }) => {};
  onmessage = (_event: { data: string }) => {};
  send = jest.fn();
  close = (code = 1000) => this.onclose({ code });
  constructor(readonly url: string) {
    MockWebSocket.instances.push(this);
  }
}

async function connect(getAccessToken = async () => 'token-1') {
  const push = createPushSocket('https://api.test');
  const listener = jest.fn();
  push.onMessage(listener);
  const unregister = push.register(getAccessToken);
  await jest.advanceTimersByTimeAsync(0);
  return { listener, unregister, socket: MockWebSocket.instances[0] };
}

beforeEach(() => {
  jest.useFakeTimers();
  MockWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: MockWebSocket });
});

test('register sends the token in the first frame and not in the URL', async () => {
  const { socket } = await connect();
  socket?.onopen();
  expect(socket?.url).toBe('wss://api.test/sync/socket');
  expect(socket?.send.mock.calls).toEqual([['{"accessToken":"token-1"}']]);
});

test('onMessage receives known frames only', async () => {
  const { socket, listener } = await connect();
  for (const data of ['{"type":"future"}', 'not json', '{"type":"changes"}'])
    socket?.onmessage({ data });
  expect(listener.mock.calls).toEqual([[{ type: 'changes' }]]);
});

test('a closed socket is reopened', async () => {
  const { socket } = await connect();
  socket?.close();
  await jest.advanceTimersByTimeAsync(1_000);
  expect(MockWebSocket.instances).toHaveLength(2);
});

test('a refused socket signals that the account changed', async () => {
  const { socket, listener } = await connect();
  socket?.close(1008);
  expect(listener.mock.calls).toEqual([[{ type: 'account' }]]);
});

test('a failed token refresh is retried', async () => {
  await connect(jest.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue('token-2'));
  await jest.advanceTimersByTimeAsync(1_000);
  expect(MockWebSocket.instances).toHaveLength(1);
});

test('unregistering stops reconnection', async () => {
  const { unregister } = await connect();
  unregister();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(MockWebSocket.instances).toHaveLength(1);
});
