export const GOOGLE_MAPS_KEY: string =
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY ?? '';
