import { SkeletonLines } from '../ui';

/** Placeholders for the time, provider, progress and button of a visit's hero card. */
const VisitHeroPlaceholders = () => (
  <>
    <SkeletonLines color="accentLine" widths={['75%']} lineHeight={28} />
    <SkeletonLines color="accentLine" widths={['50%', '85%']} />
    <SkeletonLines color="accentLine" widths={['100%']} lineHeight={40} />
    <SkeletonLines color="accentLine" widths={['100%']} lineHeight={52} />
  </>
);

export default VisitHeroPlaceholders;
