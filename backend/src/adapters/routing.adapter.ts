import type { Point } from '@dormer/domain';

export interface Router {
  /** Whole minutes of driving from each point to each other one; null where there is no road. */
  minutesBetween(points: Point[]): Promise<(number | null)[][]>;
}
