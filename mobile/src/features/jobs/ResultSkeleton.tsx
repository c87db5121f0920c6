import { Row, Skeleton, SkeletonGroup } from '@/components';
import { radii } from '@/theme';

export function ResultSkeleton({ label }: { label: string }) {
  return (
    <SkeletonGroup label={label}>
      <Skeleton height={210} radius={radii.lg} />
      <Row justify="space-between">
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} width="31%" height={64} radius={radii.md} />
        ))}
      </Row>
      <Skeleton height={110} radius={radii.lg} />
    </SkeletonGroup>
  );
}
