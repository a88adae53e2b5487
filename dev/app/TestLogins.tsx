import { ROLE_LABELS, TEAM, type Role } from '@dormer/domain';
import { Button } from '@dormer/frontend/src/components/common/Button';
import { Section } from '@dormer/frontend/src/components/common/Section';
import { Inline } from '@dormer/frontend/src/components/common/Stack';
import { useServices } from '@dormer/frontend/src/services/services';

export function TestLogins({ onSignedIn }: { onSignedIn(): void }) {
  const { origin, api } = useServices();

  async function enterAs(role: Role) {
    const reply = await fetch(`${origin}/dev/credentials/${role}`, { method: 'POST' });
    const { email, code } = (await reply.json()) as { email: string; code: string };
    await api.signIn(email, code);
    onSignedIn();
  }

  return (
    <Section title="Demo company" icon="key-outline">
      <Inline wrap>
        {TEAM.map((role) => (
          <Button
            key={role}
            kind="outlined"
            label={ROLE_LABELS[role]}
            onPress={() => enterAs(role)}
          />
        ))}
      </Inline>
    </Section>
  );
}
