import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Timestamp } from '../domain/units';
import type { Label } from '../printing/encodeTspl';
import type { PrintContent } from '../printing/printLayout';
import type { PrinterRole } from './printersSlice';

const MAX_PRINTED_JOB_COUNT = 20;

/** A document is read when it prints, so a receipt retried after a void says so. */
export type PrintSource = { documentId: string } | { content: PrintContent };

/** `errorCode` is a DomainError code. A `waiting` job is on the server, for a cloud printer. */
export type PrintJobState =
  | { status: 'queued' | 'sending' | 'waiting' | 'printed' }
  | { status: 'failed'; errorCode: string };

export interface PrintJob {
  id: string;
  title: string;
  createdAt: Timestamp;
  source: PrintSource | { labels: Label[] };
  state: PrintJobState;
}

interface PrintQueueState {
  /** Oldest first. */
  jobs: PrintJob[];
}

const initialState: PrintQueueState = { jobs: [] };

export function getDocumentId({ source }: PrintJob): string | null {
  return 'documentId' in source ? source.documentId : null;
}

export function getPrinterRole({ source }: Pick<PrintJob, 'source'>): PrinterRole {
  return 'labels' in source ? 'label' : 'receipt';
}

/** A job that is in flight cannot be called back. */
export function isInFlight({ state }: PrintJob): boolean {
  return state.status === 'sending' || state.status === 'waiting';
}

function removeOldPrintedJobs(jobs: PrintJob[]): PrintJob[] {
  const oldJobs = jobs
    .filter(job => job.state.status === 'printed')
    .slice(0, -MAX_PRINTED_JOB_COUNT);
  return jobs.filter(job => !oldJobs.includes(job));
}

export const printQueueSlice = createSlice({
  name: 'printQueue',
  initialState,
  reducers: {
    /** Printing a document again retries its failed job, and does nothing while one is on its way. */
    printJobAdded(state, { payload }: PayloadAction<Omit<PrintJob, 'state'>>) {
      const job: PrintJob = { ...payload, state: { status: 'queued' } };
      const documentId = getDocumentId(job);
      const unprintedJob = state.jobs.find(
        other =>
          documentId !== null &&
          getDocumentId(other) === documentId &&
          other.state.status !== 'printed',
      );
      if (!unprintedJob) state.jobs.push(job);
      else if (unprintedJob.state.status === 'failed') unprintedJob.state = job.state;
    },
    printJobUpdated(state, { payload }: PayloadAction<Pick<PrintJob, 'id' | 'state'>>) {
      const job = state.jobs.find(({ id }) => id === payload.id);
      if (job) job.state = payload.state;
      state.jobs = removeOldPrintedJobs(state.jobs);
    },
    printJobsRetried(state, { payload: ids }: PayloadAction<string[]>) {
      for (const job of state.jobs) {
        if (ids.includes(job.id) && job.state.status === 'failed') job.state = { status: 'queued' };
      }
    },
    printJobsRemoved(state, { payload: ids }: PayloadAction<string[]>) {
      state.jobs = state.jobs.filter(job => isInFlight(job) || !ids.includes(job.id));
    },
    /** A job that was being sent when the app stopped may have printed, so the user decides. */
    printQueueResumed(state) {
      for (const job of state.jobs) {
        if (job.state.status === 'sending')
          job.state = { status: 'failed', errorCode: 'printing.interrupted' };
      }
    },
  },
  selectors: {
    selectNextJob: ({ jobs }) =>
      jobs.some(job => job.state.status === 'sending')
        ? undefined
        : jobs.find(job => job.state.status === 'queued'),
    selectLatestJobOfDocument: (state, documentId: string) =>
      state.jobs.filter(job => getDocumentId(job) === documentId).at(-1),
    selectFaultyJobCount: state => state.jobs.filter(job => getErrorCode(job) !== null).length,
  },
});

export function getErrorCode({ state }: PrintJob): string | null {
  return state.status === 'failed' ? state.errorCode : null;
}

export const {
  printJobAdded,
  printJobUpdated,
  printJobsRetried,
  printJobsRemoved,
  printQueueResumed,
} = printQueueSlice.actions;
export const { selectNextJob, selectLatestJobOfDocument, selectFaultyJobCount } =
  printQueueSlice.selectors;
