import { toDraftPhotos } from '@cortile/domain';
import { applyChangedFields, getChangedFields } from '../../src/utils/draftChanges';

test('a draft applies to a record that has changed since, without its removed photos', () => {
  const [removedPhoto, keptPhoto] = toDraftPhotos(['a.jpg', 'b.jpg']);
  const localPhoto = { source: 'local', id: 'c', url: null };
  const original = { title: 'Original', price: '400', photos: [removedPhoto, keptPhoto] };
  const edited = { ...original, title: 'Edited', photos: [localPhoto, ...original.photos] };
  const current = { ...original, price: '450', photos: [keptPhoto] };
  expect(applyChangedFields(getChangedFields(edited, original), current)).toEqual({
    title: 'Edited',
    price: '450',
    photos: [localPhoto, keptPhoto],
  });
});
