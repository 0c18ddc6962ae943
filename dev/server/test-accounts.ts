export const TEST_PLAN_EXPIRY = new Date('2099-12-31T12:00:00Z');

export function getTestEmail(loginName: string): string {
  return `${loginName}@foilworth.test`;
}
