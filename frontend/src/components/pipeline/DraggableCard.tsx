import type { Job } from '@dormer/domain';
import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { usePermissions } from '../../hooks/useMembership';
import { whenHere } from '../../navigation/later';
import { useGo } from '../../navigation/screen';
import { JobCard } from '../jobs/JobCard';
import type { CardDrag } from './useCardDrag';

const CardGrip = whenHere((rest) => rest.CardGrip);

interface Props {
  job: Job;
  drag: CardDrag;
  onMenu(job: Job): void;
}

// A refetch gives a new object for every job that has shifted in its column.
const byValue = (props: Props) => ({ ...props, job: JSON.stringify(props.job) });

export const DraggableCard = memo(
  function DraggableCard({ job, drag, onMenu }: Props) {
    const go = useGo();
    const canMove = usePermissions().can('moveJob', { offline: true });
    return (
      <JobCard
        job={job}
        overlay={canMove && <CardGrip job={job} drag={drag} />}
        onPress={() => !drag.justMoved() && go.navigate('Job', { id: job.id })}
        menu={{ label: `Move ${job.address}`, disabled: !canMove, onPress: () => onMenu(job) }}
      />
    );
  },
  (before, after) => shallowEqual(byValue(before), byValue(after)),
);
