import { isOwner, queryFlag, type JobDetail, type JobGallery } from '@dormer/domain';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipBar } from '../../components/common/Chips';
import { Page } from '../../components/common/Page';
import { Section } from '../../components/common/Section';
import { Inline } from '../../components/common/Stack';
import { EmptyState, Loaded } from '../../components/common/States';
import { DeliveryCard } from '../../components/media/DeliveryCard';
import { GalleryBar } from '../../components/media/GalleryBar';
import { GalleryGrid } from '../../components/media/GalleryGrid';
import { Publishing } from '../../components/media/Publishing';
import { TourLinksCard } from '../../components/media/TourLinksCard';
import { useArranging } from '../../components/media/useArranging';
import { ShareLinkCard } from '../../components/share/ShareLinkCard';
import { UploadFinals } from '../../components/uploads/UploadFinals';
import { useMembership } from '../../hooks/useMembership';
import { useParam } from '../../hooks/useParam';
import { useRead } from '../../hooks/useRead';
import { useWidth } from '../../hooks/useWidth';
import type { ScreenProps } from '../../navigation/screen';

export function GalleryScreen({ route }: ScreenProps<'Gallery'>) {
  const { id } = route.params;
  const jobReading = useRead('getJob', { id });
  const galleryReading = useRead('getJobGallery', { id });
  return (
    <Loaded from={jobReading}>
      {(job) => (
        <Loaded from={galleryReading}>
          {(gallery) => <Gallery job={job} gallery={gallery} />}
        </Loaded>
      )}
    </Loaded>
  );
}

function Gallery({ job, gallery }: { job: JobDetail; gallery: JobGallery }) {
  const { isDesk } = useWidth();
  const owns = isOwner(useMembership().member);
  const arranging = useArranging(job);
  const [wantsDelivery = false, setWantsDelivery] = useParam('delivery', queryFlag);

  const above = (
    <>
      <Section title={job.address}>{job.files.length > 0 && <Publishing job={job} />}</Section>
      {owns && <UploadFinals jobId={job.id} />}
    </>
  );
  const below = (
    <>
      <DeliveryCard job={job} gallery={gallery} />
      <TourLinksCard jobId={job.id} links={gallery.tourLinks} />
      <ShareLinkCard job={job} />
    </>
  );
  const views = !isDesk && (
    <ChipBar>
      <Chip label="Files" selected={!wantsDelivery} onPress={() => setWantsDelivery(false)} />
      <Chip
        label="Delivery and links"
        selected={wantsDelivery}
        onPress={() => setWantsDelivery(true)}
      />
    </ChipBar>
  );
  if (views && wantsDelivery) {
    return (
      <>
        {views}
        <Page>{below}</Page>
      </>
    );
  }
  return (
    <>
      {views}
      {owns && job.files.length > 0 && <GalleryBar jobId={job.id} arranging={arranging} />}
      <Inline fill gap="none" style={styles.panes}>
        <GalleryGrid
          arranging={arranging}
          coverId={gallery.coverId}
          header={!isDesk && above}
          empty={
            <EmptyState
              icon="image-multiple-outline"
              title="No finals yet"
              message={`They appear here as ${owns ? 'you or your editors' : 'editors'} upload them.`}
            />
          }
        />
        {isDesk && (
          <View style={styles.side}>
            <Page>
              {above}
              {below}
            </Page>
          </View>
        )}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ panes: { alignItems: 'stretch' }, side: { width: 400 } });
