import type { UnknownAction } from '@reduxjs/toolkit';
import {
  printJobAdded,
  printJobsRemoved,
  printJobUpdated,
  printQueueResumed,
  printQueueSlice,
  selectNextJob,
  type PrintJobState,
} from './printQueueSlice';

const addJob = (id: string, documentId = id) =>
  printJobAdded({ id, title: id, createdAt: 0, source: { documentId } });
const setState = (id: string, state: PrintJobState) => printJobUpdated({ id, state });
const FAILED = { status: 'failed', errorCode: 'printing.printerUnreachable' } as const;

function reduceActions(...actions: UnknownAction[]) {
  return actions.reduce(
    (state, action) => printQueueSlice.reducer(state, action),
    printQueueSlice.getInitialState(),
  );
}

test('a second tap on Print queues nothing more', () => {
  expect(reduceActions(addJob('a', 'sale'), addJob('b', 'sale')).jobs).toHaveLength(1);
});

test('printing a document again retries its failed job', () => {
  const { jobs } = reduceActions(addJob('a', 'sale'), setState('a', FAILED), addJob('b', 'sale'));
  expect(jobs).toMatchObject([{ id: 'a', state: { status: 'queued' } }]);
});

test('a printed document can be reprinted', () => {
  const { jobs } = reduceActions(
    addJob('a', 'sale'),
    setState('a', { status: 'printed' }),
    addJob('b', 'sale'),
  );
  expect(jobs.map(job => job.state.status)).toEqual(['printed', 'queued']);
});

test('a failed job does not block the next', () => {
  expect(
    selectNextJob({ printQueue: reduceActions(addJob('a'), addJob('b'), setState('a', FAILED)) })
      ?.id,
  ).toBe('b');
});

test('no job starts while one is being sent', () => {
  const printQueue = reduceActions(addJob('a'), addJob('b'), setState('a', { status: 'sending' }));
  expect(selectNextJob({ printQueue })).toBeUndefined();
});

test('a job that is being sent cannot be removed', () => {
  expect(
    reduceActions(addJob('a'), setState('a', { status: 'sending' }), printJobsRemoved(['a'])).jobs,
  ).toHaveLength(1);
});

test('a job interrupted by a restart waits for the user', () => {
  const { jobs } = reduceActions(
    addJob('a'),
    setState('a', { status: 'sending' }),
    printQueueResumed(),
  );
  expect(jobs[0]?.state).toEqual({ status: 'failed', errorCode: 'printing.interrupted' });
});

test('the queue keeps 20 printed jobs and every failed one', () => {
  const printedJobs = Array.from({ length: 25 }, (_, index) => [
    addJob(`p${index}`),
    setState(`p${index}`, { status: 'printed' }),
  ]);
  const { jobs } = reduceActions(addJob('a'), setState('a', FAILED), ...printedJobs.flat());
  expect(jobs).toHaveLength(21);
  expect(jobs.slice(0, 2).map(job => job.id)).toEqual(['a', 'p5']);
});
