import { Columns, Page } from '../../components/common/Page';
import { Loaded } from '../../components/common/States';
import { GoalTiles } from '../../components/numbers/GoalTiles';
import {
  BestClientsCard,
  BestServicesCard,
  TurnaroundCard,
  UnpaidByAgeCard,
} from '../../components/numbers/NumberCards';
import { PaceCard } from '../../components/numbers/PaceCard';
import { useRead } from '../../hooks/useRead';

export function NumbersScreen() {
  const progress = useRead('getGoal', {});
  const unpaid = useRead('getUnpaid', {});
  const year = useRead('getYearNumbers', {});
  return (
    <Loaded from={progress}>
      {(figures) => (
        <Page width="wide">
          <GoalTiles figures={figures} />
          <PaceCard figures={figures} />
          <Loaded from={year}>
            {({ services, clients, turnaround }) => (
              <Columns
                main={
                  <>
                    <Loaded from={unpaid}>{(owed) => <UnpaidByAgeCard {...owed} />}</Loaded>
                    <BestServicesCard services={services} />
                  </>
                }
                side={
                  <>
                    <BestClientsCard clients={clients} />
                    <TurnaroundCard turnaround={turnaround} />
                  </>
                }
              />
            )}
          </Loaded>
        </Page>
      )}
    </Loaded>
  );
}
