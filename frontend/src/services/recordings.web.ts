import toWav from 'audiobuffer-to-wav';
import { del, get, set } from 'idb-keyval';

const SPEECH_HZ = 16_000;

const nameOf = (key: string) => `${key}.wav`;
const addresses = new Map<string, string>();

/** Browsers record Opus, which not every phone plays. Everything plays WAV. */
async function asMonoWav(recorded: ArrayBuffer) {
  const buffer = await new OfflineAudioContext(1, 1, SPEECH_HZ).decodeAudioData(recorded);
  const mono = new OfflineAudioContext(1, buffer.length, SPEECH_HZ);
  const source = new AudioBufferSourceNode(mono, { buffer });
  source.connect(mono.destination);
  source.start();
  return toWav(await mono.startRendering());
}

export const recordings: typeof import('./recordings').recordings = {
  async keep(key, recordedUri) {
    const recorded = await (await fetch(recordedUri)).arrayBuffer();
    URL.revokeObjectURL(recordedUri);
    if (recorded.byteLength === 0) return false;
    await set(nameOf(key), await asMonoWav(recorded));
    return true;
  },

  async find(key) {
    const wav = await get<ArrayBuffer>(nameOf(key));
    if (!wav) return undefined;
    const blob = new Blob([wav], { type: 'audio/wav' });
    const uri = addresses.get(key) ?? URL.createObjectURL(blob);
    addresses.set(key, uri);
    return { name: nameOf(key), bytes: blob.size, contentType: blob.type, uri, blob };
  },

  async remove(key) {
    URL.revokeObjectURL(addresses.get(key) ?? '');
    addresses.delete(key);
    await del(nameOf(key));
  },
};
