import fc from 'fast-check';

import { parseContainerStatus } from './container-status';

const STATUS_PARTS = ['running', 'exited', 'degraded', 'healthy', 'unhealthy', ':', '(', ')', ' '];

describe('parseContainerStatus', () => {
  it.each([
    ['running:healthy', 'running', 'healthy'],
    ['running:unhealthy', 'running', 'unhealthy'],
    ['running:unknown', 'running', 'unknown'],
    ['running:starting', 'running', 'unknown'],
    ['running (healthy)', 'running', 'healthy'],
    ['running', 'running', 'unknown'],
    ['exited:unhealthy', 'exited', 'unknown'],
    ['exited:exited', 'exited', 'unknown'],
    ['exited', 'exited', 'unknown'],
    ['restarting:unknown', 'restarting', 'unhealthy'],
    ['degraded:unhealthy', 'degraded', 'unhealthy'],
    ['starting:unhealthy', 'starting', 'unknown'],
    ['paused:unknown', 'paused', 'unknown'],
    ['running:unhealthy:excluded', 'running', 'unknown'],
    ['running:healthy:excluded', 'running', 'unknown'],
    ['degraded:excluded', 'degraded', 'unknown'],
    ['unknown:unknown:excluded', 'unknown', 'unknown'],
    ['dead:unhealthy', 'unknown', 'unknown'],
    [':', 'unknown', 'unknown'],
    ['', 'unknown', 'unknown'],
  ])('reads %p as %s and %s', (rawStatus, containerState, health) => {
    expect(parseContainerStatus(rawStatus, true)).toEqual({ containerState, health });
  });

  it('ignores an "unhealthy" that was not measured', () => {
    expect(parseContainerStatus('running:unhealthy', false).health).toBe('unknown');
  });

  it('reports a crash loop as unhealthy without a health check', () => {
    expect(parseContainerStatus('restarting:unhealthy', false).health).toBe('unhealthy');
  });

  it('gives a health only to a running, restarting or degraded container, for any text', () => {
    const part = fc.oneof(fc.constantFrom(...STATUS_PARTS), fc.string({ unit: 'binary' }));
    const property = fc.property(fc.array(part), fc.boolean(), (parts, isMeasured) => {
      const { containerState, health } = parseContainerStatus(parts.join(''), isMeasured);
      return health === 'unknown' || ['running', 'restarting', 'degraded'].includes(containerState);
    });

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
