import { addDays, dayOf, instantAt } from '@dormer/domain';
import { chimes } from '../../dev/demo/chimes';
import { assignEdit, HANDWRITTEN_REEL, uploadFinal } from './edits';
import { draftInvoice, paidInvoice, sentInvoice } from './invoices';
import { addSource } from './media';
import { createStudio, type Host } from './studio';

const ADDRESS =
  '14502 Northwest Chattahoochee Riverwalk Boulevard Extension, Penthouse 1204-B, Truth or Consequences, NM 87901';
const UNBROKEN =
  'https://files.example.com/shared/a1b2c3d4e5f6a1b2c3d4e5f6a1b2c3d4e5f6a1b2c3d4e5f6';

/** A company with one of everything, each under as long a name as people really use. */
export async function createWordyStudio(host: Host) {
  const studio = await createStudio(host, {
    name: 'Featherstonehaugh & Vandersteen Architectural Photography of Greater Albuquerque',
  });
  const { owner, photographer, editor, client, service, company } = studio;
  for (const [{ id }, name] of [
    [owner, 'Maximiliana Featherstonehaugh-Vandersteen'],
    [photographer, 'Bartholomew Oluwaseun Przybyszewski III'],
    [editor, 'Venkatanarasimharajuvaripeta Subramaniam'],
  ] as const)
    await owner.call('updateMember', { id, name });
  await owner.call('updateCompany', { revenueGoalAmount: 1_250_000_000, taxPercent: 8.875 });
  await owner.call('updateClient', {
    id: client.id,
    name: 'Anastasia Wolfeschlegelsteinhausen-Montgomery',
    email: 'anastasia.wolfeschlegelsteinhausen@international-luxury-realty.example.com',
    phone: '+1 (505) 555-0142 ext. 1204',
    brokerage: 'Montgomery International Luxury Realty of Northern New Mexico',
  });
  await owner.call('updateService', {
    id: service.id,
    name: 'Twilight HDR photography with drone, floor plan and virtual staging',
    price: 12_345_678,
  });

  const today = dayOf(host.ctx.now(), company.timeZone);
  const book = (days: number) =>
    studio.book({
      address: ADDRESS,
      sqft: 12_500,
      accessNotes: `Lockbox 4417, behind the second planter. The gate’s manual: ${UNBROKEN}`,
      startAt: instantAt(addDays(today, days), '10:00', company.timeZone),
    });
  const { id } = await book(0);
  const task = await assignEdit(studio, host, { id, notes: `Match the skies in ${UNBROKEN}` });
  await uploadFinal(editor, task);
  await addSource(owner, id, `${'Chattahoochee_Riverwalk_'.repeat(3)}0001.NEF`);
  await owner.call('createReelScript', { id, ...HANDWRITTEN_REEL });
  const fileKey = await photographer.upload('note.wav', chimes(1));
  await photographer.call('addVoiceNote', { id, fileKey, seconds: 1 });
  await editor.call('sendMessage', { threadId: id, body: `The brackets are at ${UNBROKEN}` });
  await owner.call('createInvite', {
    role: 'editor',
    email: `${'retouching'.repeat(4)}@example.com`,
  });
  await sentInvoice(studio, { id: (await book(-20)).id, dueAt: addDays(today, -5) });
  await paidInvoice(studio, { id: (await book(-2)).id });
  return {
    ...studio,
    jobId: id,
    taskId: task.id,
    invoiceId: (await draftInvoice(studio, { id })).id,
  };
}
