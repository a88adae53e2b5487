import type { MemberContext } from '../../backend/src/context';
import { updateCompany } from '../../backend/src/services/company.service';
import { addFinal } from '../../backend/src/services/final.service';
import { arrangeGallery, publishFiles } from '../../backend/src/services/jobGallery.service';
import { sizeFinal } from '../../backend/src/services/sizing.service';
import { addSource } from '../../backend/src/services/source.service';
import { after, type Demo } from './demo';
import { placed, render, type Drawing } from './pictures/drawing';
import { homeOf, type Home } from './pictures/homes';
import { bedroom, floorPlan, kitchen, livingRoom } from './pictures/inside';
import { drawLogo } from './pictures/logo';
import { aerial, backyard, exterior, twilight } from './pictures/outside';
import { upload } from './upload';

type Scene = (home: Home) => Drawing;

const closeUp =
  (scene: Scene, left: number, top: number): Scene =>
  (home) =>
    placed(`scale(1.7) translate(${-left} ${-top})`, scene(home));

/** Every other home is built the other way round. */
const handed =
  (scene: Scene): Scene =>
  (home) =>
    home.seed % 2 ? placed('translate(1500) scale(-1 1)', scene(home)) : scene(home);

const SCENES = Object.entries<Scene>({
  front: handed(exterior),
  'living-room': handed(livingRoom),
  kitchen,
  'primary-bedroom': bedroom,
  twilight: handed(twilight),
  pool: backyard,
  entry: handed(closeUp(exterior, 400, 190)),
  'sitting-area': closeUp(livingRoom, 480, 350),
  'kitchen-island': closeUp(kitchen, 310, 200),
  'guest-bedroom': ({ seed }) => closeUp(bedroom, 310, 330)(homeOf(seed + 1)),
  aerial,
  'floor-plan': floorPlan,
});

const RECENT_JOBS = 22;
const TOUR = { label: '3D tour', url: 'https://tours.liveoak.example/walkthrough' };

const shoot = (ctx: MemberContext, home: Home, count: number, width: number) =>
  Promise.all(
    SCENES.slice(0, count).map(async ([name, scene]) =>
      upload(ctx, `${name}.jpg`, await render(scene(home), width).jpeg({ quality: 92 }).toBuffer()),
    ),
  );

export async function seedGalleries({ owner, jobs }: Demo) {
  const logoKey = await upload(owner, 'logo.png', await drawLogo(owner.company.brandColor));
  await updateCompany(owner, { logoKey });

  const showpiece = jobs.findLast(
    ({ job, stage }) => stage === 'delivered' && job.clientId === jobs[0]?.job.clientId,
  )?.job;

  async function fill({ job, stage }: Demo['jobs'][number], index: number) {
    const { id } = job;
    const home = homeOf(index);
    if (stage === 'shot') {
      for (const fileKey of await shoot(owner, home, 3, 600)) {
        await addSource(after(owner, job, 1), { id, fileKey });
      }
      return;
    }

    const isRecent = index >= jobs.length - RECENT_JOBS;
    const fileKeys = await (job === showpiece
      ? shoot(owner, home, SCENES.length, 2400)
      : shoot(owner, home, isRecent ? 4 : 1, 900));
    const finals = [];
    for (const fileKey of fileKeys) finals.push(await addFinal(owner, { id, fileKey }));
    await Promise.all(finals.map((final) => sizeFinal(owner, final.id)));

    if (job === showpiece) {
      const coverId = finals.find(({ name }) => name === 'twilight.jpg')?.id;
      await arrangeGallery(owner, { id, coverId, tourLinks: [TOUR] });
    }
    if (stage === 'delivered') await publishFiles(after(owner, job, 21), { id });
  }

  await Promise.all(
    jobs.map(
      (each, index) => each.stage !== 'pending' && each.stage !== 'cancelled' && fill(each, index),
    ),
  );
}
