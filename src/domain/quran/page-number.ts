export const PAGE_COUNT = 604;
export type PageNumber = number & { readonly brand: 'PageNumber' };

export function toPageNumber(value: number): PageNumber | undefined {
  const inMushaf = Number.isInteger(value) && value >= 1 && value <= PAGE_COUNT;
  return inMushaf ? (value as PageNumber) : undefined;
}
