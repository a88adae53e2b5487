export default function SharedGalleryPage() {
  return null;
}
