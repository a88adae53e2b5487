import type { Client } from '@dormer/domain';
import { Fact } from '../common/Fact';

export function ClientContact({ client: { email, phone } }: { client: Client }) {
  return (
    <>
      <Fact icon="email-outline">{email}</Fact>
      {!!phone && <Fact icon="phone-outline">{phone}</Fact>}
    </>
  );
}
