import type { ReactElement } from 'react';
import {
  Card,
  CardSkeleton,
  RowsSkeleton,
  Skeleton,
  SkeletonGroup,
  STAGE_SEQUENCE,
  TileGrid,
} from '../../components';

const FIRST_SECTIONS = {
  tiles: (
    <TileGrid>
      {STAGE_SEQUENCE.map(stage => (
        <Card key={stage}>
          <Skeleton width="35%" height={20} />
          <Skeleton width="80%" />
        </Card>
      ))}
    </TileGrid>
  ),
  cards: (
    <>
      <CardSkeleton />
      <CardSkeleton />
    </>
  ),
  chart: (
    <Card>
      <Skeleton width="40%" height={16} />
      <Skeleton height={96} />
    </Card>
  ),
};

/** Every home is a first section of the given shape, followed by rows. */
export function HomeSkeleton({ shape }: { shape: keyof typeof FIRST_SECTIONS }): ReactElement {
  return (
    <SkeletonGroup>
      {FIRST_SECTIONS[shape]}
      <RowsSkeleton />
    </SkeletonGroup>
  );
}
