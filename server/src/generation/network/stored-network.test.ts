import { beforeAll, describe, expect, it } from 'vitest';

import storedNetwork from '../weights/term-network.json';
import { parseNetwork, serializeNetwork } from './stored-network';
import { backendReady } from './tensor-operations';

beforeAll(() => backendReady);

describe('a stored network', () => {
  it('is written back as it was read', () => {
    const { features, matrices } = serializeNetwork(parseNetwork(storedNetwork));

    expect(features).toEqual(storedNetwork.features);
    expect(matrices.embeddings.values).toBe(storedNetwork.matrices.embeddings.values);
  });
});
