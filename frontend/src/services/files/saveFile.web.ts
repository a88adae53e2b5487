// As a download link, so that no blank tab opens and the page is not taken to be closing.
export const saveFile = async (url: string) =>
  Object.assign(document.createElement('a'), { href: url, download: '' }).click();
