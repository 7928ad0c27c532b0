import { searchTimeZones } from '../account/timeZones';

const OPTIONS = [
  { name: 'America/Phoenix', utcOffset: '-07:00' },
  { name: 'Asia/Bangkok', utcOffset: '+07:00' },
  { name: 'Asia/Ho_Chi_Minh', utcOffset: '+07:00' },
  { name: 'Asia/Manila', utcOffset: '+08:00' },
  { name: 'Asia/Yangon', utcOffset: '+06:30' },
];

const listNames = (searchText) =>
  searchTimeZones(OPTIONS, searchText, 'Asia/Ho_Chi_Minh').map(({ name }) => name);

describe('searchTimeZones', () => {
  it('lists the current zone, then the nearest in time', () => {
    expect(listNames('')).toEqual([
      'Asia/Ho_Chi_Minh',
      'Asia/Bangkok',
      'Asia/Yangon',
      'Asia/Manila',
      'America/Phoenix',
    ]);
  });

  it.each([
    ['Hồ Chí Minh', 'Asia/Ho_Chi_Minh'],
    ['+8', 'Asia/Manila'],
    ['UTC +6:30', 'Asia/Yangon'],
    ['-07', 'America/Phoenix'],
  ])('finds "%s"', (searchText, expectedName) => {
    expect(listNames(searchText)).toEqual([expectedName]);
  });
});
