import { showWhen } from '@dormer/domain';
import { Button } from '../../components/common/Button';
import { Fact } from '../../components/common/Fact';
import { Page } from '../../components/common/Page';
import { Row } from '../../components/common/Row';
import { Section } from '../../components/common/Section';
import { Inline, Stack } from '../../components/common/Stack';
import { Loaded } from '../../components/common/States';
import { Txt } from '../../components/common/Txt';
import { usePlan } from '../../components/plan/usePlan';
import { useMembership } from '../../hooks/useMembership';
import { useToast } from '../../hooks/usePerform';
import { useRead } from '../../hooks/useRead';
import type { Billing } from '../../services/billing';
import { useServices } from '../../services/services';
import { writeTo } from '../../utils/contact';

export function PlanScreen() {
  const { billing } = useServices();
  const { name, trialEndsAt, timeZone } = useMembership().company;
  const { plan, label } = usePlan();
  const explanations = {
    trial: `Everything is included until ${showWhen(trialEndsAt, timeZone)}.`,
    active: `${name} has all of Dormer.`,
    expired: 'Nothing has been deleted. With a subscription, everything works again at once.',
  };
  return (
    <Page>
      <Section title={label} icon="star-circle-outline">
        <Txt>{explanations[plan]}</Txt>
        {billing && plan !== 'active' && <SubscribeButton billing={billing} />}
      </Section>
      {!billing && <Operator title={plan === 'active' ? 'To change your plan' : 'To subscribe'} />}
      {plan !== 'active' && (
        <Section title="Without a subscription" icon="lock-outline">
          <Stack gap="sm">
            <Fact icon="check">The team can read everything, and you can export it.</Fact>
            <Fact icon="check">Clients can download what you have delivered.</Fact>
            <Fact icon="check">Reminders go out, and you can mark invoices paid.</Fact>
            <Fact icon="close">Nobody can add or change jobs, files or messages.</Fact>
            <Fact icon="close">Your portal takes no bookings.</Fact>
          </Stack>
        </Section>
      )}
    </Page>
  );
}

function SubscribeButton({ billing }: { billing: Billing }) {
  const toast = useToast();

  async function subscribe() {
    await billing.purchase();
    const isActive = (await billing.status()) === 'active';
    toast(isActive ? 'Thank you for subscribing' : 'The store has not confirmed a subscription');
  }

  return (
    <Inline>
      <Button kind="create" label="Subscribe" onPress={subscribe} />
    </Inline>
  );
}

function Operator({ title }: { title: string }) {
  const { portalSlug } = useMembership().company;
  return (
    <Loaded from={useRead('getOperator', {})}>
      {({ email }) => (
        <Section title={title} icon="card-account-mail-outline" rows>
          <Txt>
            Write to the operator of this server, and give your portal address: {portalSlug}.
          </Txt>
          <Row icon="email-outline" title={email} onPress={() => writeTo(email)} />
        </Section>
      )}
    </Loaded>
  );
}
