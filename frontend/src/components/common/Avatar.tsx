import { initialsOf } from '@dormer/domain';
import { Disc } from './Disc';
import { Txt } from './Txt';

export function Avatar({ name }: { name: string }) {
  return (
    <Disc tone="info">
      <Txt kind="small" bold tone="info" allowFontScaling={false}>
        {initialsOf(name)}
      </Txt>
    </Disc>
  );
}
