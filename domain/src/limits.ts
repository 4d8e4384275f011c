export const limits = {
  /** In minor units. Thousands of the largest amounts still add up exactly. */
  amount: 999_999_999_999,
  /** In thousandths of a unit. */
  quantity: 9_999_999_999,
  lines: 2000,
  payments: 10,
  allocations: 500,
  branches: 200,
  nameLength: 120,
  codeLength: 64,
  noteLength: 2000,
  pageSize: 200,
  bodyBytes: 1024 * 1024,
};
