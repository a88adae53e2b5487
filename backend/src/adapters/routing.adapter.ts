import type { Point } from '@dormer/domain';

export interface Router {
  /** Driving minutes from each point to each other one; null where there is no road. */
  minutesBetween(points: Point[]): Promise<(number | null)[][]>;
}
