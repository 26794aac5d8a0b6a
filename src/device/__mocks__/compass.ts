export const fakeCompass = { report: (_reading) => {} };

export const compass = {
  needsTap: () => false,
  allow: async () => {},
  watch: (report) => {
    fakeCompass.report = report;
    return () => (fakeCompass.report = () => {});
  },
};
