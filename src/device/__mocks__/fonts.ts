export const useFontsReady = () => true;
