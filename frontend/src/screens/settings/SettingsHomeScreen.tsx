import { isOwner } from '@dormer/domain';
import { Columns, Page } from '../../components/common/Page';
import { CompanySections } from '../../components/settings/CompanySections';
import { LeavingSection } from '../../components/settings/LeavingSection';
import { OwnSection } from '../../components/settings/OwnSection';
import { useMembership } from '../../hooks/useMembership';

export function SettingsHomeScreen() {
  const own = (
    <>
      <OwnSection />
      <LeavingSection />
    </>
  );
  if (!isOwner(useMembership().member)) return <Page>{own}</Page>;
  return (
    <Page width="wide">
      <Columns main={<CompanySections />} side={own} />
    </Page>
  );
}
