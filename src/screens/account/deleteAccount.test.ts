import { AxiosError } from 'axios';
import { createSyncedDevices } from '../../../dev/testing/createSyncedDevices';
import { deleteAccount } from './deleteAccount';

test('a deletion whose response was lost counts as done', async () => {
  const { server, first } = await createSyncedDevices();
  first.httpAdapter.mockImplementationOnce(async config => {
    await server.adapter(config);
    server.state.addressesByToken = {};
    throw new AxiosError('Network Error');
  });

  await expect(deleteAccount(first.api)).resolves.toBeUndefined();
});

test('a session that had already ended is not taken for a deletion', async () => {
  const { server, first } = await createSyncedDevices();
  server.state.addressesByToken = {};

  await expect(deleteAccount(first.api)).rejects.toMatchObject({ code: 'sessionExpired' });
});
