import { MINUTE, toIso } from '@field-agent/domain';
import { expect, test } from 'vitest';
import { arrange, countGroups, toEntry } from '../src/features/today/arrange.ts';
import { concernsIn, findSilentAgents } from '../src/features/today/concerns.ts';

const now = Date.parse('2027-03-02T12:00:00Z');
const inMinutes = (minutes) => toIso(now + minutes * MINUTE);

function task(fields) {
  const window = { scheduledStart: inMinutes(0), scheduledEnd: inMinutes(60) };
  return {
    id: 't',
    kind: 'scheduled',
    status: 'started',
    agentId: 'a',
    updatedAt: inMinutes(-20),
    endedAt: null,
    ...window,
    ...fields,
  };
}

test.each([
  [{}, undefined],
  [{ scheduledEnd: inMinutes(-1) }, 'late'],
  [{ scheduledEnd: inMinutes(-1), status: 'delivered' }, undefined],
  [{ agentId: 'silent' }, 'silent'],
  [{ agentId: 'silent', status: 'accepted' }, undefined],
  [{ agentId: 'gone' }, 'agent_gone'],
  [{ status: 'assigned' }, 'unanswered'],
  [{ status: 'assigned', updatedAt: inMinutes(-1) }, undefined],
  [{ status: 'assigned', scheduledStart: inMinutes(61) }, undefined],
  [{ status: 'unassigned' }, 'no_agent'],
  [{ status: 'unassigned', kind: 'on_demand' }, undefined],
  [{ status: 'unassigned', kind: 'on_demand', isDispatchManual: true }, 'no_agent'],
  [{ status: 'unassigned', kind: 'on_demand', nobodyFoundAt: inMinutes(-1) }, 'nobody_found'],
  [{ status: 'failed', endedAt: inMinutes(-1), failureOpen: true }, 'failed'],
  [{ status: 'failed', endedAt: inMinutes(-1), scheduledEnd: inMinutes(-9), agentId: 'gone' }, undefined],
])('a task with %j has the concern %s', ({ isDispatchManual, ...fields }, concern) => {
  const agents = new Map([['gone', { state: 'deactivated' }]]);
  expect(concernsIn({ now, agents, silentAgentIds: new Set(['silent']), isDispatchManual })(task(fields))).toBe(
    concern,
  );
});

test('an agent under way is silent without a position or a step, whatever the office does meanwhile', () => {
  const tasks = [
    ...['located', 'stepped', 'offered'].map((agentId) => task({ agentId })),
    task({ agentId: 'stepped', status: 'successful', updatedAt: inMinutes(-1) }),
    task({ agentId: 'offered', status: 'assigned', updatedAt: inMinutes(-1) }),
    task({ agentId: 'waiting', status: 'accepted' }),
  ];
  expect([...findSilentAgents(tasks, ['located'], now)]).toEqual(['offered']);
});

test('what needs a person is listed once and first, yet its stage still counts and shows it', () => {
  const entries = [
    toEntry(task({ id: 'fine' })),
    toEntry(task({ id: 'late' }), 'late'),
    toEntry(task({ id: 'stuck', status: 'unassigned' }), 'nobody_found'),
  ];
  const keys = (only) => arrange(entries, [], only).map(({ key }) => key);

  expect(keys()).toEqual(['attention', 'stuck', 'late', 'under_way', 'fine']);
  expect(keys('under_way')).toEqual(['under_way', 'late', 'fine']);
  expect(countGroups(entries, [])).toMatchObject({ attention: 2, under_way: 2, unassigned: 1 });
});
