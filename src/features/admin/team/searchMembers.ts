import { foldSearchText } from '../foldSearchText';
import type { Member } from './teamApi';

export function searchMembers(members: Member[], searchText: string): Member[] {
  const searchKey = foldSearchText(searchText);
  return members.filter(({ displayName, email }) =>
    [displayName, email].some((text) => foldSearchText(text).includes(searchKey)),
  );
}
