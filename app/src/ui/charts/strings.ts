export const strings = {
  highest: (amount: string) => `الأعلى ${amount}`,
};
