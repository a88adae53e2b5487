import fc from 'fast-check';
import { createFileNamer, galleryNumbering, inNameOrder, safeFileName } from '../fileNames';

const anyName = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 255, size: 'max' }),
  fc.string({ unit: fc.constantFrom('a', 'A', '.', '/', '\\', ' (2)', '.jpg'), maxLength: 4 }),
);

test.each([
  ['12 St. Sample Rd. Apt. 4.zip', '12 St. Sample Rd. Apt. 4.zip'],
  ['12 1/2 Oak St.zip', '12 1-2 Oak St.zip'],
  ['C:\\photos\\a\r\n.jpg', 'C--photos-a--.jpg'],
  ['con.jpg', '_con.jpg'],
  ['..', 'file'],
  [`${'é'.repeat(150)}.jpg`, `${'é'.repeat(100)}.jpg`],
])('%j is saved as %j', (name, saved) => expect(safeFileName(name)).toBe(saved));

test('an archive’s names are all different, short and free of paths', () => {
  fc.assert(
    fc.property(fc.array(anyName, { maxLength: 40, size: 'max' }), (wanted) => {
      const names = wanted.map(createFileNamer());
      expect(new Set(names.map((name) => name.toLowerCase())).size).toBe(wanted.length);
      expect(
        names.filter((name) => /[/\\]|^\.*$/.test(name) || Buffer.byteLength(name) > 255),
      ).toEqual([]);
    }),
  );
});

test('numbered names sort in gallery order', () => {
  fc.assert(
    fc.property(fc.array(fc.string(), { maxLength: 120, size: 'max' }), (wanted) => {
      const finals = wanted.map((name) => ({ name, kind: 'photo' as const }));
      const names = finals.map(galleryNumbering(finals, '2048'));
      expect([...names].sort()).toEqual(names);
    }),
  );
});

test('a sized photo is named as a JPEG, and an editor’s numbers stay on the originals', () => {
  const finals = [
    { name: '07-kitchen.tif', kind: 'photo' as const },
    { name: 'tour.mov', kind: 'video' as const },
  ];
  expect(finals.map(galleryNumbering(finals, 'original'))).toEqual(['07-kitchen.tif', 'tour.mov']);
  expect(finals.map(galleryNumbering(finals, '1024'))).toEqual([
    '01-07-kitchen-1024.jpg',
    '02-tour.mov',
  ]);
});

test('names sort by the value of their numbers', () => {
  const files = ['IMG_10.jpg', 'img_2.jpg', 'IMG_1.jpg'].map((name) => ({ name }));
  expect(inNameOrder(files)).toEqual([...files].reverse());
});
