import { sizes } from '../../theme';
import { Card, PlaceholderGroup, SkeletonLines } from '../ui';
import VisitHeroPlaceholders from './VisitHeroPlaceholders';

/** The loading state of VisitHero and VisitNextStepCard. */
const VisitSkeleton = () => (
  <PlaceholderGroup gap="md">
    <Card variant="hero" gap="lg">
      <SkeletonLines
        color="accentLine"
        widths={['40%']}
        lineHeight={sizes.chip}
      />
      <VisitHeroPlaceholders />
    </Card>
    <Card gap="lg">
      <SkeletonLines widths={['55%', '95%', '40%']} />
      <SkeletonLines widths={['100%']} lineHeight={sizes.shortcutTile} />
    </Card>
  </PlaceholderGroup>
);

export default VisitSkeleton;
