export const RevisionBar = (_: any) => null;
