// What other areas use to print and share.
export { LabelSheet } from './components/LabelSheet';
export { PrintJobCard } from './components/PrintJobCard';
export { ShareSheet } from './components/ShareSheet';
export { usePrint } from './hooks/usePrint';
export { useShare } from './hooks/useShare';
