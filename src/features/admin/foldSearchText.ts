/** Drops case, Latin accents, spaces and underscores, so that "nguyen d" finds "Nguyễn Đức". */
export function foldSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s_]/g, '')
    .replaceAll('đ', 'd');
}
