export { default as ErrorBoundary } from './ErrorBoundary';
export { default as QueryContent } from './QueryContent';
