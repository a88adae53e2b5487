import type { Point } from '@dormer/domain';
import type { FieldProps } from '../form/field';

export function PointField(_props: FieldProps<Point, Point | null>) {
  return null;
}
