import type { RouteStop } from '@dormer/domain';
import { useMembership } from '../../hooks/useMembership';
import { useGo } from '../../navigation/screen';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { RouteList } from '../schedule/RouteList';

export function RouteCard({ route }: { route: RouteStop[] }) {
  const go = useGo();
  const { homeBase } = useMembership().member;
  return (
    <Section title="Your route" icon="map-marker-path">
      {!homeBase && (
        <Notice tone="info" action={{ label: 'Set it', onPress: () => go.navigate('HomeBase') }}>
          The first drive needs your home base.
        </Notice>
      )}
      <RouteList stops={route} />
    </Section>
  );
}
