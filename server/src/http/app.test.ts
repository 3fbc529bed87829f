import { expect, it } from 'vitest';

import { createTestUser } from '../../test/factories';
import { startTestServer } from '../../test/test-server';

const server = await startTestServer();

it("forbids caching a user's data", async () => {
  const user = await createTestUser(server);

  const response = await user.api.get('/me');

  expect(response.headers['cache-control']).toBe('no-store');
});
