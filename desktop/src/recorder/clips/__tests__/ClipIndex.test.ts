import { buildClip, buildSavedClip, openEmptyIndex } from '../../__tests__/support';
import { ClipIndex } from '../ClipIndex';

test('clips and their changes survive a restart, oldest scan first', async () => {
  const index = await openEmptyIndex();
  await index.add(buildClip('a', { createdAt: 2000 }));
  await index.add(buildClip('b', { createdAt: 1000 }));
  await index.update('a', { status: 'recording' });

  const reopened = await ClipIndex.open();

  expect(reopened.clips.get().map(({ eventId, status }) => [eventId, status])).toEqual([
    ['b', 'acknowledged'],
    ['a', 'recording'],
  ]);
});

test('only clips that the server has completely are dropped, beyond the latest 50', async () => {
  const index = await openEmptyIndex();
  await index.add(buildSavedClip('waiting', { createdAt: 0 }));
  for (let number = 1; number <= 52; number += 1) {
    await index.add(buildSavedClip(`uploaded-${number}`, { createdAt: number, isUploaded: true }));
  }

  const eventIds = (await ClipIndex.open()).clips.get().map(({ eventId }) => eventId);

  expect(eventIds).toHaveLength(51);
  expect(eventIds.slice(0, 2)).toEqual(['waiting', 'uploaded-3']);
});
