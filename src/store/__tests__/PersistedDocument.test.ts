import { createFakeServices } from '../../../dev/services/createFakeServices';
import { PersistedDocument } from '../PersistedDocument';

function createDocument() {
  const services = createFakeServices();
  return { storage: services.storage, document: new PersistedDocument<number>(services, 'key', 2) };
}

it('stores its version beside the data', async () => {
  const { storage, document } = createDocument();

  await document.save(7);

  expect(await storage.getItem('key')).toBe('{"version":2,"data":7}');
});

it('writes only the last of the values saved in one tick', async () => {
  const { storage, document } = createDocument();
  const setItem = jest.spyOn(storage, 'setItem');

  await Promise.all([document.save(1), document.save(2), document.save(3)]);

  expect(setItem.mock.calls).toEqual([['key', '{"version":2,"data":3}']]);
});

it('writes again after a failed write', async () => {
  const { storage, document } = createDocument();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  expect([await document.save(1), await document.save(2), await document.load()]).toEqual([
    false,
    true,
    2,
  ]);
});

it.each(['{"version":3,"data":7}', '{"version":2,"da'])(
  'keeps a copy of the unreadable %s',
  async (text) => {
    const { storage, document } = createDocument();
    await storage.setItem('key', text);

    expect(await document.load()).toBeNull();
    expect(await storage.getItem('key.unreadable')).toBe(text);
  },
);
