export { default as PagedList } from './PagedList';
export { default as PagedSection } from './PagedSection';
export { default as Screen } from './Screen';
export { default as StackHeader } from './StackHeader';
export { default as SuccessScreen } from './SuccessScreen';
export { default as TabHeader } from './TabHeader';
export { default as TwoColumns } from './TwoColumns';
export { default as useContentInsets } from './useContentInsets';
