export const KhatmBar = (_: any) => null;
