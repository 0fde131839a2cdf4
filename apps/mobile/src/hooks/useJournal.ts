export const journalKeys = { all: ['journal'] as const };
