/** The accounts that the dev server seeds. */
export const TEST_PHONES = { parent: '+12025550102', coach: '+12025550103', reviewer: '+12025550101' };
