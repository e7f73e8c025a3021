export type Team = 1 | 2;

export type StatEventType = 'goal' | 'shotMiss' | 'shotOnNet' | 'passAttempt' | 'passComplete';
