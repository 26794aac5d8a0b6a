export const TajweedSheet = (_: any) => null;
