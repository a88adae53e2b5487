import type { DropReceiver, ReceiveDrops } from './fileDrop';
import { describeFile } from './pickFiles';

async function filesIn(entry: FileSystemEntry): Promise<File[]> {
  if (entry.name.startsWith('.')) return [];
  if (entry.isFile) {
    return [await new Promise<File>((ok, fail) => (entry as FileSystemFileEntry).file(ok, fail))];
  }
  // A folder is read in batches, until an empty one.
  const reader = (entry as FileSystemDirectoryEntry).createReader();
  const files: File[] = [];
  for (;;) {
    const batch = await new Promise<FileSystemEntry[]>((ok, fail) => reader.readEntries(ok, fail));
    if (batch.length === 0) return files;
    for (const child of batch) files.push(...(await filesIn(child)));
  }
}

async function filesOf({ items }: DataTransfer) {
  const found = [...items].map(async (item) => {
    const entry = item.webkitGetAsEntry();
    return entry?.isDirectory ? filesIn(entry) : (item.getAsFile() ?? []);
  });
  return (await Promise.all(found))
    .flat()
    .map((file) =>
      describeFile(
        { uri: '', file, mimeType: file.type, lastModified: file.lastModified },
        file.name,
      ),
    );
}

/** The latest one, such as a sheet over a screen, gets the files. */
const receivers: DropReceiver[] = [];
const EVENTS = ['dragover', 'dragleave', 'drop'] as const;

function onDrag(event: DragEvent) {
  const { type, dataTransfer, relatedTarget } = event;
  const receiver = receivers.at(-1);
  if (!receiver || !dataTransfer?.types.includes('Files')) return;
  event.preventDefault();
  receiver.onHover(type === 'dragover' || (type === 'dragleave' && !!relatedTarget));
  if (type === 'drop') receiver.onDrop(filesOf(dataTransfer));
}

export const receiveDrops: ReceiveDrops = (receiver) => {
  receivers.push(receiver);
  for (const name of EVENTS) window.addEventListener(name, onDrag);
  return () => void receivers.splice(receivers.indexOf(receiver), 1);
};
